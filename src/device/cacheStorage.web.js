import { createAsyncStorage } from '@react-native-async-storage/async-storage'

// IndexedDB. The default store is localStorage, where a long list would leave no room for codes.
export const cacheStorage = createAsyncStorage('cache')
