import { useNavigation, useRoute } from '@react-navigation/native'
import debounce from 'debounce'
import { useCallback, useEffect, useMemo, useState } from 'react'

const SEARCH_DELAY_MS = 250
const NO_FILTER = {
  text: '',
  fromMs: null,
  toMs: null,
  receiverId: null,
  typeCode: null,
  operator: null,
  hex: null
}

/**
 * The FlightFilter of the Logbook. `filter.text` follows `searchText` after a pause in typing. The
 * route parameter `filter` replaces the whole filter, once.
 */
export function useLogbookFilter() {
  const navigation = useNavigation()
  const requestedFilter = useRoute().params?.filter
  const [filter, setFilter] = useState(NO_FILTER)
  const [searchText, setSearchText] = useState('')

  const updateFilter = useCallback(
    (changes) => setFilter((current) => ({ ...current, ...changes })),
    []
  )
  const applySearchText = useMemo(
    () => debounce((text) => updateFilter({ text: text.trim() }), SEARCH_DELAY_MS),
    [updateFilter]
  )
  useEffect(() => applySearchText.clear, [applySearchText])

  const clearFilter = useCallback(() => {
    applySearchText.clear()
    setSearchText('')
    setFilter(NO_FILTER)
  }, [applySearchText])

  useEffect(() => {
    if (!requestedFilter) return
    clearFilter()
    updateFilter(requestedFilter)
    navigation.setParams({ filter: null })
  }, [requestedFilter, clearFilter, updateFilter, navigation])

  function changeSearchText(text) {
    setSearchText(text)
    applySearchText(text)
    if (text === '') applySearchText.flush()
  }

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    searchText,
    changeSearchText,
    submitSearch: applySearchText.flush,
    updateFilter,
    clearFilter
  }
}
