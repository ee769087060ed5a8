import { dayOf } from '../../rules/time.js'

// What the operator decided about each report, and when.
export function decisionTable({ rows, values, run }) {
  const insert = run('INSERT INTO decisions VALUES (:id, :day, :action, :time)')
  return {
    on: rows('SELECT action, decidedAt FROM decisions WHERE reportId = ? ORDER BY rowid'),
    idsStartingWith: values(`
      SELECT reportId FROM decisions WHERE reportId BETWEEN :prefix AND :prefix || '~'`),

    add: ({ id, createdAt }, action, time) => insert({ id, day: dayOf(createdAt), action, time }),
    removeOn: run('DELETE FROM decisions WHERE reportId = ?'),
    removeUpToDay: run(`
      DELETE FROM decisions WHERE reportDay <= ? AND reportId NOT IN (SELECT id FROM reports)`)
  }
}
