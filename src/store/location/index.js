export { useLocate } from './useLocate'
export { isRefused, useLocationAccess } from './useLocationAccess'
