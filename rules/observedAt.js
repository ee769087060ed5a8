export { acceptObservedAt, choosableTimes, toWholeMinute } from './reportChecks.js'
