export { photoAddress } from './reportsApi'
export {
  reloadReports,
  removeReport,
  restoreReports,
  setReportStatus,
  upsertReport
} from './reportsQuery'
export { useReports } from './useReports'
