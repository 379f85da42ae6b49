import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Column, makeStyles, space, Tappable, Text } from '../../../ui'
import { STEPS, type Step } from './application'

interface StepTabsProps {
  step: Step
  onChange(step: Step): void
}

export function StepTabs({ step: current, onChange }: StepTabsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      <Column row gap="sm" role="tablist" aria-label={t('verification.steps')} style={styles.tabs}>
        {STEPS.map((step, index) => (
          <Tappable
            key={step}
            role="tab"
            aria-selected={step === current}
            label={t(`verification.step.${step}`)}
            style={[styles.tab, step === current && styles.current]}
            onPress={() => onChange(step)}
          >
            <Text variant="label" color={step === current ? 'signal' : 'onBarMuted'} maxFontSizeMultiplier={1.3}>
              {index + 1} {t(`verification.step.${step}`)}
            </Text>
          </Tappable>
        ))}
      </Column>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  tabs: { alignItems: 'stretch', paddingHorizontal: space.lg, paddingBottom: space.sm },
  tab: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', borderBottomWidth: 4, borderColor: colors.outline },
  current: { borderColor: colors.signal },
}))
