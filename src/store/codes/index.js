export { saveCode, useDeletions, useSavedCodes } from './savedCodes'
