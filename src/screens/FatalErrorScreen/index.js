export { FatalErrorScreen } from './FatalErrorScreen'
