import { createInterface } from 'node:readline'

import { OperatorError } from '../errors.js'

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`

export const printJson = value => console.log(JSON.stringify(value, null, 2))

// Quoted and escaped, so that a note cannot pass for more lines or columns.
export const quoted = notes => notes && JSON.stringify(notes)

export const reportLine = report =>
  [
    report.id,
    report.createdAt,
    (report.source ?? '-').padEnd(12),
    report.kind.padEnd(8),
    report.status.padEnd(8),
    counted(report.flagCount, 'flag').padEnd(8),
    `seen ${report.observedAt.slice(0, 16)}Z`,
    report.place,
    report.photoUrl ?? (report.photoPath && 'photo'),
    quoted(report.notes)
  ]
    .filter(Boolean)
    .join('  ')
    .trimEnd()

// Throws unless the operator answers yes.
export async function confirm(question) {
  process.stdout.write(`${question} [y/N] `)
  for await (const answer of createInterface({ input: process.stdin })) {
    process.stdin.destroy()
    if (/^y(es)?$/i.test(answer.trim())) return
    break
  }
  throw new OperatorError('Nothing was changed.')
}
