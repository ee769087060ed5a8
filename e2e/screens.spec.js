import axe from 'axe-core'

import { trackControls } from './support/controlCoverage.js'
import { expect, test } from './support/fixtures.js'
import { tour } from './support/tour.js'

const SMALL_PHONE = { width: 320, height: 568 }

test.slow()

const loadAxe = page => page.addInitScript(axe.source)

async function expectAccessible({ page }, stop) {
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations
  )
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 160)}`))
  expect.soft(serious, stop).toEqual([])
}

// Runs in the page: texts that spill out of their box or the window, and controls under 48 dp.
function findMisfits() {
  const isInUse = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], .leaflet-container')
  const all = selector => [...document.querySelectorAll(selector)].filter(isInUse)

  const spilled = all('[dir=auto]').filter(text => {
    const { left, right } = text.getBoundingClientRect()
    return left < 0 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1
  })
  const small = all('[role=button], [role=radio], [role=switch], [role=tab]').filter(
    control => Math.min(control.offsetWidth, control.offsetHeight) < 48
  )
  return [...spilled, ...small].map(element => element.ariaLabel ?? element.textContent)
}

async function expectFitting({ page }, stop) {
  expect.soft(await page.evaluate(findMisfits), stop).toEqual([])
}

// As in every browser test, an error in the page fails it.
test('every control is pressed and fits, and axe finds nothing serious in the light theme', async ({
  install,
  server
}) => {
  const controls = trackControls()
  const phone = await install({
    beforeLoad: page => Promise.all([controls.beforeLoad(page), loadAxe(page)])
  })

  await tour(phone, server, async stop => {
    await controls.noteScreen(phone.page)
    await expectFitting(phone, stop)
    await expectAccessible(phone, stop)
  })
  expect(controls.count()).toBeGreaterThan(50)
  expect(controls.unpressed()).toEqual([])
})

test('at 320 dp with 200% text everything fits, and axe finds nothing serious in the dark theme', async ({
  install,
  server
}) => {
  const phone = await install({
    viewport: SMALL_PHONE,
    textScale: 2,
    colorScheme: 'dark',
    beforeLoad: loadAxe
  })

  await tour(phone, server, async stop => {
    await expectFitting(phone, stop)
    await expectAccessible(phone, stop)
  })
})
