export { InfoTab } from './InfoTab'
