export { photoAddress } from './reportsApi'
export { reloadReports, removeReport, restoreReports, upsertReport } from './reportsQuery'
export { useReports } from './useReports'
