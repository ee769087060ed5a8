export { restoreFlags, useFlag } from './useFlag'
