export { dropDraft, loadDraft, newDraft, revisionOfDraft, saveDraft } from './draftStorage'
