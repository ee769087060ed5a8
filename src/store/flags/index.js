export { FLAGS_QUERY, useFlag, useUnseenFlagFailures } from './useFlag'
