export { ReportFormScreen } from './ReportFormScreen'
