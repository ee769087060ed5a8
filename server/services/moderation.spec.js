import fc from 'fast-check'

import { FLAGS_TO_DISPUTE } from '../../rules/limits.js'
import { DAY } from '../../rules/time.js'
import { testServer, outcome, times } from '../../test/server/fixtures.js'
import { sourceOf } from './lookup.js'

const INSTALLS = 6

// Each step acts on the real server and on a plain model of the rule, and compares the answers.
const STEPS = {
  async report({ model, phone }) {
    const answer = await phone.report()
    const sent = model.reports.filter(report => report.creator === phone).length
    const refusal = (model.blocked.has(phone) && '403 blocked') || (sent >= 5 && '429 rate_limited')
    expect(outcome(answer)).toBe(refusal || '201')
    if (!refusal) model.reports.push({ ...answer.body, creator: phone, counts: new Map() })
  },

  async flag({ model, phone, report }) {
    const refusal =
      (model.blocked.has(phone) && '403 blocked') ||
      (report.isDeleted && '404 not_found') ||
      (report.creator === phone && '409 own_report') ||
      (report.counts.has(phone) && '409 already_flagged')
    expect(outcome(await phone.flag(report.id))).toBe(refusal || '200')
    if (!refusal) report.counts.set(phone, true)
  },

  dismiss({ server, report }) {
    if (report.isDeleted) return
    server.moderation.dismiss(report.id)
    for (const phone of report.counts.keys()) report.counts.set(phone, false)
  },

  block({ server, model, phone }) {
    server.blockToken(phone.token)
    model.blocked.add(phone)
    for (const { counts } of model.reports) if (counts.has(phone)) counts.set(phone, false)
  },

  unblock({ server, model, phone }) {
    if (!model.blocked.delete(phone)) return
    server.moderation.unblock(sourceOf(server.keyring.hashToken(phone.token)))
  },

  async delete({ phone, report }) {
    if (report.isDeleted) return
    expect(outcome(await phone.deleteByCode(report.code))).toBe('200')
    report.isDeleted = true
  }
}

const WEIGHTS = { report: 2, flag: 24, dismiss: 1, block: 1, unblock: 3, delete: 1 }
const aStep = fc.record({
  name: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  who: fc.nat(INSTALLS - 1),
  which: fc.nat(11)
})

function expectedFlagState({ id, counts }) {
  const flagCount = [...counts.values()].filter(Boolean).length
  return { id, flagCount, status: flagCount >= FLAGS_TO_DISPUTE ? 'disputed' : 'active' }
}

it('keeps each status in line with the flags that count, in any order of events', async () => {
  const server = await testServer()
  const changesSeen = new Set()

  async function play(steps) {
    // Clears the map of the previous run.
    server.clock.advance(31 * DAY)
    const phones = await times(INSTALLS, () => {
      const phone = server.install()
      return { ...phone, report: () => phone.report({ observedAt: server.clock.now() }) }
    })
    const model = { reports: [], blocked: new Set() }
    const lastStatus = new Map()

    for (const { name, who, which } of [{ name: 'report', who: 0 }, ...steps]) {
      const report = model.reports[which % model.reports.length]
      await STEPS[name]({ server, model, phone: phones[who], report })

      const actual = (await server.map()).map(({ id, status }) => {
        if (lastStatus.has(id) && lastStatus.get(id) !== status)
          changesSeen.add(`${name} ${status}`)
        lastStatus.set(id, status)
        return { id, status, flagCount: server.moderation.show(id).flagCount }
      })
      const expected = model.reports.filter(report => !report.isDeleted).map(expectedFlagState)
      expect(new Set(actual)).toEqual(new Set(expected))
    }
  }

  const runs = fc.noBias(fc.array(aStep, { maxLength: 80, size: 'max' }))
  await fc.assert(fc.asyncProperty(runs, play), { seed: 2012, numRuns: 30 })
  expect([...changesSeen].sort()).toEqual(['block active', 'dismiss active', 'flag disputed'])
})
