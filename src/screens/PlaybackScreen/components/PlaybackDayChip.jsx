import { set } from 'date-fns/set'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { usePlatform } from '../../../session'
import { Chip } from '../../../ui'

/** Shows the played day, and moves to the same time on another one. */
export function PlaybackDayChip({ playback, hour }) {
  const { t } = useTranslation()
  const { DatePicker } = usePlatform()
  const { formatDay } = useFormatters()
  const [isPicking, setIsPicking] = useState(false)
  const day = formatDay(hour.fromMs, { hasWeekday: true })

  function seekToDay(dayMs) {
    const played = new Date(playback.getState().timeMs)
    setIsPicking(false)
    playback.seek(set(dayMs, { hours: played.getHours(), minutes: played.getMinutes() }).getTime())
  }

  return (
    <>
      <Chip
        label={day}
        aria-label={t('playback.dayLabel', { day })}
        hasMenu
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={t('playback.chooseDay')}
          valueMs={hour.fromMs}
          maximumMs={hour.endMs}
          confirmLabel={t('history.dates.choose')}
          cancelLabel={t('common.cancel')}
          onConfirm={seekToDay}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
