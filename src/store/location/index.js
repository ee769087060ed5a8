export { isRefused, useFixTaking, useLocationAccess } from './locationHooks'
