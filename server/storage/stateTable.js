// What holds for the whole server: the one row of `state`, the operator's pauses, and the folders
// that the database has been in.
export function stateTable(db) {
  const select = db.prepare('SELECT * FROM state')
  const selectPauses = db.prepare('SELECT what, since FROM pauses ORDER BY what DESC').raw()
  const insertPause = db.prepare('INSERT OR IGNORE INTO pauses VALUES (?, ?)')
  const deletePause = db.prepare('DELETE FROM pauses WHERE what = ?')
  const selectFolderIds = db.prepare('SELECT id FROM dataFolders').pluck()
  const insertFolderId = db.prepare('INSERT OR IGNORE INTO dataFolders VALUES (?)')

  return {
    read: () => select.get(),
    update(values) {
      const assignments = Object.keys(values).map(column => `${column} = :${column}`)
      db.prepare(`UPDATE state SET ${assignments}`).run(values)
    },

    // Maps what is paused to the time at which it was.
    pauses: () => new Map(selectPauses.all()),
    pause: (what, time) => insertPause.run(what, time),
    resume: what => deletePause.run(what),

    folderIds: () => selectFolderIds.all(),
    addFolderId: id => insertFolderId.run(id)
  }
}
