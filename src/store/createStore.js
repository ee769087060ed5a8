import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { FLUSH, PERSIST, persistStore } from 'redux-persist'

import { clockPart } from './clock'
import { deletionsPart } from './deletions'
import { draftsSlice } from './drafts'
import { flagsPart } from './flags'
import { hiddenPart } from './hidden'
import { mapSettingsPart } from './map'
import { createStateStorage, persistParts } from './persistence'
import { lateReceiptsPart } from './sends/lateReceipts'
import { termsPart } from './terms'
import { visitPart } from './visit'

const PARTS = [
  clockPart,
  deletionsPart,
  flagsPart,
  hiddenPart,
  lateReceiptsPart,
  mapSettingsPart,
  termsPart,
  visitPart
]

// Resolves to `{ store, persistor, save }` once the stored state is in the store.
export function createStore() {
  const storage = createStateStorage()
  const save = () => persistor.flush().then(storage.confirm)

  const store = configureStore({
    reducer: persistParts(
      combineSlices(draftsSlice, ...PARTS.map(({ slice }) => slice)),
      PARTS,
      storage
    ),
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: { save } },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST] }
      })
  })

  let persistor
  return new Promise(resolve => {
    persistor = persistStore(store, null, () => resolve({ store, persistor, save }))
  })
}
