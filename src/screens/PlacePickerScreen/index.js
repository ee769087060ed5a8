export { PlacePickerScreen } from './PlacePickerScreen'
