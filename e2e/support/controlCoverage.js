// Runs in the page. Reports the enabled controls on screen at each press, and which one was pressed.
function watchControls() {
  const CONTROLS =
    'button, a[href], [role=button], [role=link], [role=radio], [role=switch], [role=tab]'

  // Controls that differ only in a code, a number or a report's details count as one.
  const general = text =>
    text
      .replace(/\b[A-Z2-9]{6}\b/g, 'CODE')
      .replace(/\d+/g, 'N')
      .split(/[,:·\n]/)[0]
      .trim()
  const nameOf = control =>
    [
      control.closest('[aria-modal]')?.ariaLabel,
      control.matches('[data-testid=report-row]')
        ? 'A report'
        : (control.ariaLabel ?? control.innerText.replace(/\p{Co}\s*/gu, ''))
    ]
      .filter(Boolean)
      .map(general)
      .join(' › ')

  const isUsable = control =>
    control.checkVisibility() &&
    !control.closest('[aria-hidden=true], [aria-disabled=true], [inert], .leaflet-container')

  window.reportControls = pressed =>
    window.onControls(
      [...document.querySelectorAll(CONTROLS)].filter(isUsable).map(nameOf),
      pressed
    )

  addEventListener(
    'pointerdown',
    ({ target }) =>
      window.reportControls(target.closest(CONTROLS) && nameOf(target.closest(CONTROLS))),
    true
  )
}

// Keeps track of which controls have been on screen, and which of them have been pressed.
export function trackControls() {
  const [seen, pressed] = [new Set(), new Set()]

  return {
    async beforeLoad(page) {
      await page.exposeFunction('onControls', (names, pressedName) => {
        names.forEach(name => seen.add(name))
        pressed.add(pressedName)
      })
      await page.addInitScript(watchControls)
    },
    noteScreen: page => page.evaluate(() => window.reportControls()),
    count: () => seen.size,
    unpressed: () => [...seen].filter(name => !pressed.has(name))
  }
}
