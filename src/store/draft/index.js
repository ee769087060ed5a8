export { isPlacedByHand, newDraft, observedAtOf } from './draft'
export { dropDraft, findDraft, restoreDrafts, saveDraft, useDrafts } from './draftsQuery'
