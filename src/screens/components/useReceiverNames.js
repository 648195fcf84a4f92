import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectActiveReceivers } from '../../store/receivers'
import { MINUTE_MS } from '../../tools/time'
import { useLogbookQuery } from '../../ui'

const loadReceiverIds = (logbook) => logbook.listReceiverIds()

/**
 * `receivers` lists `{ id, name, isRemoved }`: the configured receivers, then the removed ones that
 * heard a stored flight, numbered when there are several. `getReceiverName` accepts any id.
 */
export function useReceiverNames() {
  const { t } = useTranslation()
  const activeReceivers = useSelector(selectActiveReceivers)
  const { data: loggedIds } = useLogbookQuery(loadReceiverIds, { refreshIntervalMs: MINUTE_MS })

  return useMemo(() => {
    const removedName = t('common.removedReceiver')
    const removedIds = (loggedIds ?? []).filter(
      (loggedId) => !activeReceivers.some(({ id }) => id === loggedId)
    )
    const receivers = [
      ...activeReceivers.map(({ id, name }) => ({ id, name, isRemoved: false })),
      ...removedIds.map((id, index) => ({
        id,
        name:
          removedIds.length > 1
            ? t('history.numberedRemovedReceiver', { number: index + 1 })
            : removedName,
        isRemoved: true
      }))
    ]
    const getReceiverName = (receiverId) =>
      receivers.find(({ id }) => id === receiverId)?.name ?? removedName
    return { receivers, getReceiverName }
  }, [t, activeReceivers, loggedIds])
}
