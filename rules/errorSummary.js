export { summariseError } from '../common/errorSummary.js'
