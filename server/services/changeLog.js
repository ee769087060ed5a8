import { createHash, randomBytes } from 'node:crypto'

// A phone that has missed more changes than this gets the whole list.
const MAX_CHANGES = 5000

// Stands for the earlier content of a deleted report, of which only the id is kept.
const DELETED = Symbol('deleted')

const digestOf = json => createHash('sha1').update(json).digest('base64')
const newCursor = () => randomBytes(16).toString('base64url')

// Remembers, in memory only, how one list has changed. Each state of the list has a random cursor
// that is handed out only with that state, so nobody can ask about a moment that they did not see.
export function createChangeLog() {
  const jsonById = new Map()
  // Oldest first. Each is `{ cursor, before }`: the state that it left, and for each report that it
  // changed, a digest of that report in that state, or null if it was not there.
  const steps = []
  let changeCount = 0
  let cursor = newCursor()

  function eraseDigestsOf(ids) {
    for (const { before } of steps) {
      for (const [id, digest] of before) if (digest && ids.has(id)) before.set(id, DELETED)
    }
  }

  return {
    cursor: () => cursor,

    // Replaces part of the list. `oldIds` were in that part, and `rows` maps id to JSON for what is
    // in it now.
    update(oldIds, rows) {
      const before = new Map(oldIds.filter(id => !rows.has(id)).map(id => [id, DELETED]))
      for (const id of before.keys()) jsonById.delete(id)
      if (before.size > 0) eraseDigestsOf(before)

      for (const [id, json] of rows) {
        const old = jsonById.get(id)
        if (old !== json) before.set(id, old ? digestOf(old) : null)
        jsonById.set(id, json)
      }
      if (before.size === 0) return

      steps.push({ cursor, before })
      cursor = newCursor()
      changeCount += before.size
      while (changeCount > MAX_CHANGES) changeCount -= steps.shift().before.size
    },

    // Returns the difference between the list at `since` and now as JSON, or null for an unknown
    // cursor. What came and went in between is left out, and the order says nothing of the events'.
    changesSince(since) {
      const start = since === cursor ? steps.length : steps.findIndex(step => step.cursor === since)
      if (start === -1) return null

      // Newest first, so that each report ends up with its earliest digest.
      const before = new Map(
        steps
          .slice(start)
          .reverse()
          .flatMap(step => [...step.before])
      )
      const [changed, removed] = [[], []]
      for (const id of [...before.keys()].sort()) {
        const [digest, json] = [before.get(id), jsonById.get(id)]
        if (!json && digest) removed.push(id)
        if (json && (!digest || digest !== digestOf(json))) changed.push(json)
      }
      return `{"changed":[${changed.join()}],"removed":${JSON.stringify(removed)}}`
    }
  }
}
