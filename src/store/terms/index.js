export { useTerms } from './useTerms'
