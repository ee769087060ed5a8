export { Fact } from './ReportFacts'
