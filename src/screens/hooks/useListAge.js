import { useTranslation } from 'react-i18next'

import { MINUTE } from '../../../rules/time'
import { useNow } from '../../store/clock'
import { formatAge } from '../../tools/dates'

// The map refreshes every minute, so a list older than this has missed a refresh.
const CURRENT_MS = 2 * MINUTE

// Whether the list from `useReports` may be presented as current, and its `age` in words.
export function useListAge({ confirmedAt, isSavedData }) {
  const { t } = useTranslation()
  const now = useNow()

  if (confirmedAt === null) return { isCurrent: false, age: t('map.unknownAge') }
  return {
    isCurrent: !isSavedData && now - confirmedAt < CURRENT_MS,
    age: formatAge(confirmedAt, now)
  }
}
