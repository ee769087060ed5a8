export { FLAGS_QUERY, restoreFlags, useFlag } from './useFlag'
