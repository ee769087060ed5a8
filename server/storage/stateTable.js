// What holds for the whole server: the one row of `state`, and the operator's pauses.
export function stateTable(db) {
  const select = db.prepare('SELECT * FROM state')
  const selectPauses = db.prepare('SELECT what, since FROM pauses ORDER BY what DESC').raw()
  const insertPause = db.prepare('INSERT OR IGNORE INTO pauses VALUES (?, ?)')
  const deletePause = db.prepare('DELETE FROM pauses WHERE what = ?')

  return {
    read: () => select.get(),
    update(values) {
      const assignments = Object.keys(values).map(column => `${column} = :${column}`)
      db.prepare(`UPDATE state SET ${assignments}`).run(values)
    },

    // Maps what is paused to the time at which it was.
    pauses: () => new Map(selectPauses.all()),
    pause: (what, time) => insertPause.run(what, time),
    resume: what => deletePause.run(what)
  }
}
