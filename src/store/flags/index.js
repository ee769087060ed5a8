export { FLAGS_QUERY, useFlag } from './useFlag'
