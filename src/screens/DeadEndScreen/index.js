export { DeadEndScreen } from './DeadEndScreen'
