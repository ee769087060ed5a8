import i18next from 'i18next'

import { bearingBetween, metresBetween } from '../../../rules/geography'
import { territoryAt } from '../../data/territories'
import { formatWhen } from '../../tools/dates'

const { t } = i18next

const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']
// Positions are blurred by up to 1.4 km, so a shorter distance has no direction to trust.
const NEARBY_METRES = 2000

export function describeDistance(from, to) {
  const metres = metresBetween(from, to)
  if (metres < NEARBY_METRES) return t('map.nearby', { km: NEARBY_METRES / 1000 })

  const eighths = Math.round((4 * bearingBetween(from, to)) / Math.PI)
  const direction = t(`map.directions.${DIRECTIONS.at(eighths)}`)
  return t('map.distance', { km: Math.round(metres / 1000), direction })
}

// The distance from `ownPosition`, if known, and the territory, if any. It may be empty.
export function describePlace(report, ownPosition) {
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
export function describeGroup({ reports, appearances }, isNew) {
  const names = namesOf(appearances)
  if (reports.length > 1) {
    return t(isNew ? 'map.groupWithNew' : 'map.group', { total: reports.length, names })
  }
  return t(isNew ? 'map.newReport' : 'map.report', {
    names,
    when: formatWhen(reports[0].observedAt)
  })
}
