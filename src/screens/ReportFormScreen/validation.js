import { findProblems } from '../../../rules/reportChecks'
import { observedAtOf } from '../../store/draft'
import { isRefused } from '../../store/location'
import { serverNow } from '../../tools/serverClock'

const POSITION_FIELDS = ['lat', 'lng']

// Why "Indsend" is disabled, as keys under `form.missing`. The checks are the server's own.
export function findMissing(form, { access, isLocating, isPicking }) {
  const { fix, photo } = form
  const report = { ...form, ...fix, observedAt: observedAtOf(form), hasPhoto: Boolean(photo) }
  const problems = findProblems(report, serverNow())
    .filter(({ error, field }) => error !== 'invalid' || !POSITION_FIELDS.includes(field))
    .map(({ error, field }) => (error === 'invalid' ? field : error))

  return [missingPosition(fix, access, isLocating), isPicking && 'photoBusy', ...problems].filter(
    Boolean
  )
}

function missingPosition(fix, access, isLocating) {
  if (isRefused(access)) return 'access'
  if (isLocating) return 'newPosition'
  return fix ? null : 'position'
}
