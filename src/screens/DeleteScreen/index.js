export { DeleteScreen } from './DeleteScreen'
