export { discardPhoto, pickPhoto } from './pickPhoto'
