export { ReportTab } from './ReportTab'
