export { photoAddress } from './reportsApi'
export {
  reloadReports,
  removeReport,
  restoreReports,
  setReportStatus,
  upsertReport,
  useReports
} from './reportsQuery'
