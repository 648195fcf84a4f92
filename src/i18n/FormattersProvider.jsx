import { createContext, useContext, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { usePlatform } from '../session/PlatformContext'
import { selectUnits } from '../store/settings'
import { selectIsAppActive } from '../store/status'
import { createFormatters } from './createFormatters'

const FormattersContext = createContext(null)

export function FormattersProvider({ children }) {
  const { t } = useTranslation()
  const { clock, locale } = usePlatform()
  const units = useSelector(selectUnits)
  const isAppActive = useSelector(selectIsAppActive)

  // The locale and the time zone can change while the app is in the background.
  const formatters = useMemo(
    () =>
      createFormatters({
        t,
        clock,
        units,
        languageTag: locale.getLanguageTag(),
        uses24HourClock: locale.uses24HourClock()
      }),
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [t, clock, locale, units, isAppActive]
  )

  return <FormattersContext value={formatters}>{children}</FormattersContext>
}

export function useFormatters() {
  return useContext(FormattersContext)
}
