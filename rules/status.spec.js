import { appearanceOf, APPEARANCES, statusForFlags, statusLabelOf } from './status.js'

test.each([
  [null, ['active', 'active', 'active', 'disputed', 'disputed', 'disputed']],
  ['approved', Array(6).fill('active')],
  ['upheld', Array(6).fill('disputed')]
])('with the verdict %s, 0, 1, 2, 3, 4 and 100 flags give %j', (verdict, statuses) => {
  expect([0, 1, 2, 3, 4, 100].map(flags => statusForFlags(flags, verdict))).toEqual(statuses)
})

const REPORTS = [
  ['sighting', 'active', false, 'unverified', 'unverified'],
  ['sighting', 'active', true, 'verified', 'verified'],
  ['sighting', 'disputed', false, 'disputed', 'disputed'],
  ['sighting', 'disputed', true, 'disputed', 'disputed'],
  ['kill', 'active', false, 'unverified', 'kill'],
  ['kill', 'active', true, 'verified', 'kill'],
  ['kill', 'disputed', false, 'disputed', 'disputedKill'],
  ['kill', 'disputed', true, 'disputed', 'disputedKill']
]

test.each(REPORTS)(
  'a %s that is %s, verified %s, is labelled %s and has the marker %s',
  (kind, status, verified, label, appearance) => {
    const report = { kind, status, verified }
    expect([statusLabelOf(report), appearanceOf(report)]).toEqual([label, appearance])
  }
)

test('the legend has each marker that a report can have, and no other', () => {
  const possible = new Set(REPORTS.map(row => row.at(-1)))
  expect([...APPEARANCES].sort()).toEqual([...possible].sort())
})
