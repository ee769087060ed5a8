export { photoAddress } from './reportsApi'
export {
  reloadReports,
  removeReport,
  restoreReports,
  updateReport,
  upsertReport
} from './reportsQuery'
export { useReports } from './useReports'
