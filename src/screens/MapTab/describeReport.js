import i18next from 'i18next'

import { metresBetween } from '../../../rules/geography'
import { directionBetween, placeName } from '../../../rules/placeName'
import { territoryAt } from '../../data/territories'
import { formatWhen } from '../../tools/dates'

const { t } = i18next

// Positions are blurred by up to 1.4 km, so a shorter distance has no direction to trust.
const NEARBY_METRES = 2000

export function describeDistance(from, to) {
  const metres = metresBetween(from, to)
  if (metres < NEARBY_METRES) return t('map.nearby', { km: NEARBY_METRES / 1000 })
  return t('map.distance', { km: Math.round(metres / 1000), direction: directionBetween(from, to) })
}

// The distance from `ownPosition`, if known, and the territory, if any. It may be empty.
export function describeSurroundings(report, ownPosition) {
  const territory = territoryAt(report)
  return [
    ownPosition && describeDistance(ownPosition, report),
    territory && t('map.inTerritory', { name: territory.name })
  ]
    .filter(Boolean)
    .join(' · ')
}

// Looking texts up for every marker would take a tenth of a filter change.
const namesCache = {}
const namesOf = appearances =>
  (namesCache[appearances] ??= appearances.map(name => t(`appearance.${name}.spoken`)).join('; '))

// What a screen reader says of a marker.
export function describeGroup(group, isNew) {
  const { reports, appearances } = group
  const values = { names: namesOf(appearances), place: placeName(group) }
  if (reports.length > 1) {
    return t(isNew ? 'map.groupWithNew' : 'map.group', { ...values, total: reports.length })
  }
  const when = formatWhen(reports[0].observedAt)
  return t(isNew ? 'map.newReport' : 'map.report', { ...values, when })
}
