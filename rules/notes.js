import { NOTES_MAX_LENGTH } from './limits.js'

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g
// eslint-disable-next-line no-control-regex -- control and bidi-override characters are the point
const UNPRINTABLE = /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g

// The note as it is stored and counted. A pasted "å" may be two code points until normalised.
export function cleanNotes(typed) {
  return typed
    .replace(LINE_BREAKS, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .trim()
}

export const notesLength = typed => [...cleanNotes(typed)].length

export const notesFit = typed => notesLength(typed) <= NOTES_MAX_LENGTH
