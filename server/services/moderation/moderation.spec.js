import fc from 'fast-check'

import { DAY } from '../../../rules/time.js'
import { outcome, testServer, times } from '../../../test/server/fixtures.js'
import { sourceOf } from './review.js'

const INSTALLS = 6

const dismissFlag = flag => Object.assign(flag, { counts: false, isPending: false })

// Each step acts on the real server and on a plain model of the rule, and compares the answers.
const STEPS = {
  async report({ model, phone }) {
    const answer = await phone.report()
    const sent = model.reports.filter(report => report.creator === phone).length
    const refusal = (model.blocked.has(phone) && '403 blocked') || (sent >= 5 && '429 rate_limited')
    expect(outcome(answer)).toBe(refusal || '201')
    if (!refusal) model.reports.push({ ...answer.body, creator: phone, flags: new Map() })
  },

  async flag({ model, phone, report, reason }) {
    const refusal =
      (model.blocked.has(phone) && '403 blocked') ||
      (report.isDeleted && '404 not_found') ||
      (report.flags.has(phone) && '409 already_flagged')
    expect(outcome(await phone.flag(report.id, reason))).toBe(refusal || '200')
    const counts = report.creator !== phone
    if (!refusal) report.flags.set(phone, { reason, counts, isPending: true })
  },

  dismiss({ server, report }) {
    if (report.isDeleted) return
    server.moderation.dismiss(report.id)
    report.flags.forEach(dismissFlag)
    if (report.verdict === 'upheld') report.verdict = null
  },

  approve({ server, report }) {
    if (report.isDeleted) return
    server.moderation.approve(report.id)
    report.flags.forEach(dismissFlag)
    report.verdict = 'approved'
  },

  uphold({ server, report }) {
    if (report.isDeleted) return
    const uphold = () => server.moderation.uphold(report.id)
    const { status, flagCount } = expectedState(report)
    if (status !== 'disputed' && flagCount < 3) return expect(uphold).toThrow('not disputed')
    uphold()
    report.flags.forEach(flag => (flag.isPending = false))
    report.verdict = 'upheld'
  },

  block({ server, model, phone }) {
    server.blockToken(phone.token)
    model.blocked.add(phone)
    for (const { flags, creator } of model.reports) {
      if (flags.has(phone) && creator !== phone) dismissFlag(flags.get(phone))
    }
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

const WEIGHTS = {
  report: 2,
  flag: 26,
  dismiss: 1,
  approve: 1,
  uphold: 3,
  block: 1,
  unblock: 3,
  delete: 1
}
const aStep = fc.record({
  name: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  who: fc.nat(INSTALLS - 1),
  which: fc.nat(11),
  reason: fc.constantFrom('wrong', 'wrong', 'offensive')
})

function expectedState({ id, flags, verdict }) {
  const flagCount = [...flags.values()].filter(flag => flag.counts).length
  const pending = [...flags.values()].filter(flag => flag.isPending)
  const isApproved = verdict === 'approved'
  const isRed = verdict === 'upheld' || (!isApproved && flagCount >= 3)
  const covered = !isApproved && pending.some(flag => flag.reason === 'offensive')
  const awaitsReview = pending.length > 0 && (isRed || covered || isApproved)
  return { id, flagCount, status: isRed ? 'disputed' : 'active', covered, awaitsReview }
}

it('keeps colour, cover and review in line with flags and decisions, in any order', async () => {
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

    for (const { name, who, which, reason } of [{ name: 'report', who: 0 }, ...steps]) {
      const report = model.reports[which % model.reports.length]
      await STEPS[name]({ server, model, phone: phones[who], report, reason })

      const inReview = server.moderation.awaitingReview().map(report => report.id)
      const actual = (await server.map()).map(({ id, status, covered }) => {
        if (lastStatus.has(id) && lastStatus.get(id) !== status)
          changesSeen.add(`${name} ${status}`)
        lastStatus.set(id, status)
        const { flagCount } = server.moderation.show(id)
        return { id, status, flagCount, covered, awaitsReview: inReview.includes(id) }
      })
      const expected = model.reports.filter(report => !report.isDeleted).map(expectedState)
      expect(new Set(actual)).toEqual(new Set(expected))
    }
  }

  const runs = fc.noBias(fc.array(aStep, { maxLength: 80, size: 'max' }))
  await fc.assert(fc.asyncProperty(runs, play), { seed: 2012, numRuns: 30 })
  expect([...changesSeen].sort()).toEqual([
    'approve active',
    'block active',
    'dismiss active',
    'flag disputed',
    'uphold disputed'
  ])
})
