import { AxeBuilder } from '@axe-core/playwright'

import { expect, test } from './support/fixtures.js'
import { tour } from './support/tour.js'

test.slow()

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any ${colorScheme} screen`, async ({ install, server }) => {
    const phone = await install({ colorScheme })

    await tour(phone, server, async stop => {
      const { violations } = await new AxeBuilder({ page: phone.page }).analyze()
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 160)}`))
      expect.soft(serious, stop).toEqual([])
    })
  })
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

for (const textScale of [1, 2]) {
  test(`at 320 dp and ${textScale * 100}% text, nothing is cut off or too small`, async ({
    install,
    server
  }) => {
    const phone = await install({ viewport: { width: 320, height: 568 }, textScale })

    await tour(phone, server, async stop => {
      expect.soft(await phone.page.evaluate(findMisfits), stop).toEqual([])
    })
  })
}
