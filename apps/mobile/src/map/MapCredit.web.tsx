import { type ReactElement, useEffect, useState } from 'react'
import { useTheme } from '../ui'
import { creditsOf, useOpenMap } from './mapLibre.web'

const OPENSTREETMAP = '© OpenStreetMap'

/** The licence asks for this on the map itself, so it rides above the sheet. */
export function MapCredit({ bottom, left }: { bottom: number; left: number }): ReactElement {
  const { colors } = useTheme()
  const { map } = useOpenMap()
  const [credits, setCredits] = useState(() => creditsOf(map))
  useEffect(() => {
    const subscription = map.on('sourcedata', ({ sourceDataType }) => {
      if (sourceDataType === 'metadata') setCredits(creditsOf(map))
    })
    return () => subscription.unsubscribe()
  }, [map])
  const namesIt = credits.some((credit) => credit.includes('OpenStreetMap'))
  return (
    <a
      href="https://www.openstreetmap.org/copyright"
      target="_blank"
      rel="noreferrer"
      style={{
        position: 'absolute',
        bottom,
        left,
        maxWidth: '75%',
        padding: '2px 6px',
        font: '10px/16px sans-serif',
        textDecoration: 'none',
        color: colors.inkMuted,
        background: colors.surface,
      }}
    >
      {(namesIt ? credits : [OPENSTREETMAP, ...credits]).join(' · ')}
    </a>
  )
}
