import { useEffect, useEffectEvent } from 'react'

import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native'

// Calls `onFound` with the report that a receipt asked to see. Only the server knows where a kill
// landed, so this waits for a list that has it. Returns whether it is still waiting.
export function useReportFromReceipt({ reports, isFetching, isOffline }, onFound) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const wantedId = useRoute().params?.reportId

  const wanted = wantedId && reports?.find(({ id }) => id === wantedId)
  const isListFresh = !isFetching && !isOffline
  const isOver = isFocused && Boolean(wanted || (wantedId && isListFresh))

  const finish = useEffectEvent(() => {
    if (wanted) onFound(wanted)
    navigation.setParams({ reportId: undefined })
  })
  useEffect(() => {
    if (isOver) finish()
  }, [isOver])

  return Boolean(wantedId)
}
