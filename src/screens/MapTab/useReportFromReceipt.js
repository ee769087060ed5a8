import { useEffect, useEffectEvent } from 'react'

import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native'

// Calls `onFound` once with the report that a receipt's "Se på kortet" asked for, if it is among
// `reports`.
export function useReportFromReceipt(reports, onFound) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const wantedId = useRoute().params?.reportId

  const show = useEffectEvent(() => {
    const wanted = reports.find(({ id }) => id === wantedId)
    if (wanted) onFound(wanted)
    navigation.setParams({ reportId: undefined })
  })
  useEffect(() => {
    if (isFocused && wantedId) show()
  }, [isFocused, wantedId])
}
