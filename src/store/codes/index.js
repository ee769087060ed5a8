export { saveCode, useForgetCode, useSavedCodes } from './savedCodes'
export { useDeletions } from './useDeletions'
