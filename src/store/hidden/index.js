export { HIDDEN_QUERY, useHiddenIds, useHiding } from './hiddenReports'
