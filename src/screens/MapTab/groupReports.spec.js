import fc from 'fast-check'

import { appearanceOf } from '../../../rules/status'
import { MAX_ZOOM, MIN_ZOOM, shapeOf } from '../../device/map'
import { panView, project } from '../../tools/mercator'

import { groupReports } from './groupReports'
import { viewToSplit } from './views'

const PHONE = { width: 390, height: 640 }
const ROUNDING = 1e-6

const between = (min, max) =>
  fc.noBias(fc.integer({ min: 0, max: 10_000 })).map(step => min + ((max - min) * step) / 10_000)

const sighting = (id, fields) => ({
  id,
  kind: 'sighting',
  status: 'active',
  lat: 56,
  lng: 9,
  ...fields
})

// Buttons along the right edge and the foot, with the zoom buttons in a column or a row.
const controlsOn = ({ width, height }) => [
  { left: width - 56, top: 8, width: 48, height: 96 },
  height > 600
    ? { left: width - 56, top: height - 232, width: 48, height: 144 }
    : { left: width - 152, top: height - 136, width: 144, height: 48 },
  { left: width - 272, top: height - 80, width: 264, height: 48 },
  { left: 0, top: height - 32, width, height: 32 }
]

// Any screen and view, with reports from one spot to well beyond the screen's edges.
const scenes = fc
  .record({
    size: fc.record({ width: between(280, 1400), height: between(200, 1400) }),
    view: fc.record({
      lat: between(54.5, 57.8),
      lng: between(8, 15.2),
      zoom: between(MIN_ZOOM, MAX_ZOOM)
    }),
    spread: fc.constantFrom(0, 0.05, 0.2, 0.5, 0.7),
    spots: fc.array(
      fc.record({
        right: between(-1, 1),
        down: between(-1, 1),
        kind: fc.constantFrom('sighting', 'sighting', 'sighting', 'kill'),
        status: fc.constantFrom('active', 'active', 'active', 'disputed'),
        verified: fc.boolean()
      }),
      { maxLength: 600, size: 'max' }
    )
  })
  .map(({ size, view, spread, spots }) => ({
    size,
    view,
    reports: spots
      .map(({ right, down, ...fields }, id) => {
        const { lat, lng } = panView(view, right * spread * size.width, down * spread * size.height)
        // A report exactly on the edge may fall to either side.
        const beyondEdge = Math.max(Math.abs(right), Math.abs(down)) * spread - 0.5
        return { ...fields, id, lat, lng, beyondEdge }
      })
      .filter(({ beyondEdge }) => Math.abs(beyondEdge) > ROUNDING)
  }))

const expectForAnyScene = assertion =>
  fc.assert(
    fc.property(scenes, scene =>
      assertion(groupReports(scene.reports, scene.view, scene.size, controlsOn(scene.size)), scene)
    ),
    { seed: 13, numRuns: 25 }
  )

function boxOf(group, view) {
  const [{ x, y }, centre] = [group, view].map(position => project(position, view.zoom))
  const { width, height } = shapeOf(group.reports.length, group.appearances)
  const [left, top] = [x - centre.x - width / 2, y - centre.y - height / 2]
  return { left, top, right: left + width - ROUNDING, bottom: top + height - ROUNDING }
}

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
const idsOf = reports => reports.map(({ id }) => id).sort()

test('for any reports and view, no two markers overlap', () => {
  expectForAnyScene((groups, { view }) => {
    const boxes = groups.map(group => boxOf(group, view))
    expect(boxes.filter(box => boxes.some(other => other !== box && overlap(box, other)))).toEqual(
      []
    )
  })
})

function isUnderControl(box, size) {
  return controlsOn(size).some(({ left, top, width, height }) => {
    const [x, y] = [left - size.width / 2, top - size.height / 2]
    return overlap(box, { left: x, top: y, right: x + width, bottom: y + height })
  })
}

test('no control covers any part of a marker', () => {
  expectForAnyScene((groups, { view, size }) => {
    expect(groups.filter(group => isUnderControl(boxOf(group, view), size))).toEqual([])
  })
})

test('each report in view is in exactly one marker, and no other report is', () => {
  expectForAnyScene((groups, { reports }) => {
    expect(idsOf(groups.flatMap(group => group.reports))).toEqual(
      idsOf(reports.filter(({ beyondEdge }) => beyondEdge < 0))
    )
  })
})

test('a marker shows each appearance among its reports, so no red report or kill is lost', () => {
  expectForAnyScene(groups => {
    expect(groups.map(({ appearances }) => new Set(appearances))).toEqual(
      groups.map(({ reports }) => new Set(reports.map(appearanceOf)))
    )
  })
})

test('a single report is drawn at its position if that is free, and any other marker wholly on the screen', () => {
  expectForAnyScene((groups, { view, size }) => {
    const isMisplaced = group => {
      const [first, second] = group.reports
      const atPosition = boxOf({ ...group, lat: first.lat, lng: first.lng }, view)
      if (!second && !isUnderControl(atPosition, size))
        return group.lat !== first.lat || group.lng !== first.lng
      const { left, right, top, bottom } = boxOf(group, view)
      return (
        Math.max(-left, right) > size.width / 2 + ROUNDING ||
        Math.max(-top, bottom) > size.height / 2 + ROUNDING
      )
    }
    expect(groups.filter(isMisplaced)).toEqual([])
  })
})

test('a tablet that has room for 400 markers gets fewer than 150, with every report', () => {
  const view = { lat: 56, lng: 9, zoom: 9 }
  const reports = Array.from({ length: 400 }, (_, id) =>
    sighting(id, panView(view, ((id % 20) - 9.5) * 60, (Math.floor(id / 20) - 9.5) * 60))
  )
  const groups = groupReports(reports, view, { width: 1300, height: 1300 })

  expect(groups.length).toBeLessThan(150)
  expect(groups.flatMap(group => group.reports)).toHaveLength(400)
})

test.each([
  ['north', { lat: 56.0045 }],
  ['east', { lng: 9.00805 }]
])('at the zoom cap, a report 500 m to the %s has its own marker', (_, position) => {
  const view = { lat: 56, lng: 9, zoom: MAX_ZOOM }

  expect(groupReports([sighting(1), sighting(2, position)], view, PHONE)).toHaveLength(2)
})

test('a tap on a group zooms in and keeps all of its reports in view, or opens it as a pile', () => {
  expectForAnyScene((groups, { view, size }) => {
    const hasLostReports = group => {
      const closer = viewToSplit(group, view, size)
      if (!closer) return false
      const stillInView = groupReports(group.reports, closer, size).flatMap(
        ({ reports }) => reports
      )
      return closer.zoom <= view.zoom || stillInView.length < group.reports.length
    }
    expect(groups.filter(hasLostReports)).toEqual([])
  })
})
