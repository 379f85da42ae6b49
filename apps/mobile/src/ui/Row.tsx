import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Stack } from './Stack'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { useLargeText } from './textScale'
import { type ColorName, makeStyles, radius, space } from './theme'

interface RowProps {
  title?: string
  subtitle?: string
  color?: ColorName
  leading?: ReactNode
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode
  onPress?(): void
  label?: string
  disabled?: boolean
  /** Its detail is shown beside the list. */
  selected?: boolean
  /** More lines, under the subtitle. */
  children?: ReactNode
}

/** A full-width line of a list, above a rule. */
export function Row(props: RowProps): ReactElement {
  const { title, subtitle, color, leading, trailing, onPress, label, disabled, selected, children } = props
  const styles = useStyles()
  const isLarge = useLargeText()
  const row = [styles.row, isLarge && styles.wrapping, selected && styles.selected]
  const content = (
    <>
      {leading}
      <Stack grow style={[styles.lines, isLarge && styles.wideLines]}>
        {title ? (
          <Text variant="strong" color={disabled ? 'inkMuted' : color}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="inkMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing === undefined && onPress && !isLarge && <Icon as={ChevronRight} color="inkMuted" />}
      {isLarge && trailing ? <View style={styles.atEnd}>{trailing}</View> : trailing}
    </>
  )
  if (!onPress) return <View style={row}>{content}</View>
  return (
    <Tappable
      label={label}
      aria-current={selected || undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={row}
    >
      {content}
    </Tappable>
  )
}

interface SectionProps {
  title: string
  /** For full-width rows on a screen without padding: the title keeps the margin, and the rows touch. */
  rows?: boolean
  children?: ReactNode
}

export function Section({ title, rows, children }: SectionProps): ReactElement {
  const styles = useStyles()
  return (
    <Stack gap={rows ? undefined : 'sm'}>
      <Text variant="label" color="inkMuted" heading style={rows && styles.rowsTitle}>
        {title}
      </Text>
      {children}
    </Stack>
  )
}

export function Plate({ style, ...rest }: ComponentProps<typeof Stack>): ReactElement {
  return <Stack pad="md" gap="md" style={[useStyles().plate, style]} {...rest} />
}

export const Rule = (): ReactElement => <View style={useStyles().rule} />

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  selected: {
    paddingLeft: space.md,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.signalEdge,
    backgroundColor: colors.ground,
  },
  lines: { gap: 2 },
  // Large text keeps most of the width, and what would squeeze it moves to a line of its own.
  wrapping: { flexWrap: 'wrap' },
  atEnd: { marginLeft: 'auto' },
  wideLines: { minWidth: '72%' },
  rowsTitle: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  plate: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule, borderRadius: radius },
  rule: { height: 1, backgroundColor: colors.rule },
}))
