import fc from 'fast-check'

import { isWithin } from '../../../rules/geography'
import { appearanceOf } from '../../../rules/status'
import { shapeOf } from '../../device/map'
import { MAX_ZOOM, MIN_ZOOM } from '../../styles'
import { boundsOfView, panView, project } from '../../tools/mercator'

import { groupReports, groupsInView } from './groupReports'
import { viewToSplit } from './views'

const PHONE = { width: 390, height: 640 }
// In dp.
const ROUNDING = 0.05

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

// Any screen and view, with reports from one spot to well beyond the screen's edges.
const scenes = fc
  .record({
    size: fc.record({ width: between(280, 1400), height: between(200, 1400) }),
    view: fc.record({
      lat: between(54.5, 57.8),
      lng: between(8, 15.2),
      zoom: between(MIN_ZOOM, MAX_ZOOM)
    }),
    spread: fc.constantFrom(0, 0.05, 0.2, 0.5, 1.5),
    drag: fc.record({ right: between(-300, 300), down: between(-300, 300) }),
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
  .map(({ size, view, spread, drag, spots }) => ({
    size,
    view,
    dragged: panView(view, drag.right, drag.down),
    reports: spots.map(({ right, down, ...fields }, id) => {
      const { lat, lng } = panView(view, right * spread * size.width, down * spread * size.height)
      return { ...fields, id: String(id), lat, lng }
    })
  }))

const drawn = (reports, view, size) =>
  groupsInView(groupReports(reports, view.zoom, size), view, size)

const allGroups = ({ reports, view, size }) =>
  groupsInView(groupReports(reports, view.zoom, size), view, { width: Infinity, height: Infinity })

const expectForAnyScene = assertion =>
  fc.assert(
    fc.property(scenes, scene => assertion(allGroups(scene), scene)),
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

test('for any reports and zoom, no two markers overlap', () => {
  expectForAnyScene((groups, { view }) => {
    const boxes = groups.map(group => boxOf(group, view))
    expect(boxes.filter(box => boxes.some(other => other !== box && overlap(box, other)))).toEqual(
      []
    )
  })
})

test('each report is in exactly one group', () => {
  expectForAnyScene((groups, { reports }) => {
    expect(idsOf(groups.flatMap(group => group.reports))).toEqual(idsOf(reports))
  })
})

test('no drag changes a group or the order of the markers', () => {
  expectForAnyScene((_, { reports, view, dragged, size }) => {
    const [before, after] = [view, dragged].map(each => drawn(reports, each, size))
    const sharedWith = others => {
      const ids = new Set(idsOf(others.flatMap(group => group.reports)))
      return group => group.reports.some(({ id }) => ids.has(id))
    }
    expect(after.filter(sharedWith(before))).toEqual(before.filter(sharedWith(after)))
  })
})

test('the markers that stay through a zoom keep their order', () => {
  expectForAnyScene((_, { reports, view, size }) => {
    const [before, after] = [view.zoom, view.zoom + 0.4].map(zoom =>
      drawn(reports, { ...view, zoom }, size).map(({ id }) => id)
    )
    expect(after.filter(id => before.includes(id))).toEqual(before.filter(id => after.includes(id)))
  })
})

test('the order of the reports changes no marker', () => {
  expectForAnyScene((_, { reports, view, size }) => {
    const markersOf = list =>
      drawn(list, view, size).map(({ id, lat, lng, reports }) => [id, lat, lng, idsOf(reports)])
    expect(markersOf([...reports].reverse())).toEqual(markersOf(reports))
  })
})

test('a marker is drawn if any of it is in view', () => {
  expectForAnyScene((groups, { reports, view, size }) => {
    const [right, bottom] = [size.width / 2 - ROUNDING, size.height / 2 - ROUNDING]
    const visible = groups.filter(group =>
      overlap(boxOf(group, view), { left: -right, top: -bottom, right, bottom })
    )
    expect(idsOf(drawn(reports, view, size))).toEqual(expect.arrayContaining(idsOf(visible)))
  })
})

test('a marker shows each appearance among its reports, so no red report or kill is lost', () => {
  expectForAnyScene(groups => {
    expect(groups.map(({ appearances }) => new Set(appearances))).toEqual(
      groups.map(({ reports }) => new Set(reports.map(appearanceOf)))
    )
  })
})

test('a single report is drawn at its position, and a group at the mean of its own', () => {
  expectForAnyScene((groups, { view }) => {
    const isMisplaced = ({ lat, lng, reports }) => {
      if (reports.length === 1) return lat !== reports[0].lat || lng !== reports[0].lng
      const [marker, ...points] = [{ lat, lng }, ...reports].map(at => project(at, view.zoom))
      const mean = axis => points.reduce((sum, point) => sum + point[axis], 0) / points.length
      return Math.hypot(marker.x - mean('x'), marker.y - mean('y')) > ROUNDING
    }
    expect(groups.filter(isMisplaced)).toEqual([])
  })
})

test('a tablet that has room for 400 markers gets fewer than 150 wherever it is dragged', () => {
  const [view, tablet] = [
    { lat: 56, lng: 9, zoom: 9 },
    { width: 1300, height: 1300 }
  ]
  const reports = Array.from({ length: 900 }, (_, id) =>
    sighting(id, panView(view, ((id % 30) - 14.5) * 60, (Math.floor(id / 30) - 14.5) * 60))
  )
  const groups = groupReports(reports, view.zoom, tablet)

  expect(groups.flatMap(group => group.reports)).toHaveLength(900)
  for (let step = -400; step <= 400; step += 20) {
    expect(groupsInView(groups, panView(view, step, step / 2), tablet).length).toBeLessThan(150)
  }
})

test.each([
  ['north', { lat: 56.0045 }],
  ['east', { lng: 9.00805 }]
])('at the zoom cap, a report 500 m to the %s has its own marker', (_, position) => {
  const view = { lat: 56, lng: 9, zoom: MAX_ZOOM }

  expect(drawn([sighting(1), sighting(2, position)], view, PHONE)).toHaveLength(2)
})

test('a tap on a group zooms in and keeps all of its reports in view, or opens it as a pile', () => {
  expectForAnyScene((groups, { view, size }) => {
    const hasLostReports = group => {
      const closer = viewToSplit(group, view, size)
      if (!closer) return false
      const bounds = boundsOfView(closer, size)
      return closer.zoom <= view.zoom || group.reports.some(report => !isWithin(report, bounds))
    }
    expect(groups.filter(hasLostReports)).toEqual([])
  })
})
