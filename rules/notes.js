export { cleanNotes, notesFit, notesLength } from './reportChecks.js'
