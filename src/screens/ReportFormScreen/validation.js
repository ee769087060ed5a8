import { findProblems } from '../../../rules/reportChecks'
import { isRefused } from '../../store/location'

const POSITION_FIELDS = ['lat', 'lng']

// Why "Indsend" is disabled, as keys under `form.missing`. The checks are the server's own.
export function findMissing(form, { access, isLocating, isPicking }) {
  const { fix, photo } = form
  const problems = findProblems({ ...form, ...fix, hasPhoto: Boolean(photo) }, Date.now())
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
