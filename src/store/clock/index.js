export { restoreClock, saveClock } from './clockStorage'
export { useNow } from './useNow'
