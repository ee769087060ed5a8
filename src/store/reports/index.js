export {
  forgetEdit,
  photoAddress,
  reloadReports,
  removeReport,
  restoreReports,
  updateReport,
  upsertReport
} from './reportsQuery'
export { useReportList, useReports } from './useReports'
