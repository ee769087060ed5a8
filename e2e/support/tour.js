import { sendSamples } from '../../demo/samples.js'

import { infoAndDeletion } from './tour/info.js'
import { browsing, withoutNetwork } from './tour/map.js'
import { reporting, reportingAKill } from './tour/reporting.js'
import { reading } from './tour/sheet.js'

// Runs in the page. A spinner never stops, and does not count.
const hasStoppedFading = () =>
  document
    .getAnimations()
    .every(
      ({ playState, effect }) =>
        playState !== 'running' || effect.getTiming().iterations === Infinity
    )

// Walks through every screen and state of an app whose server is empty, and stops at each to call
// `onStop(name)`. The screenshots and the accessibility checks are both made on this walk.
export async function tour(phone, server, onStop) {
  const stop = async (name, awaited) => {
    await phone.text(awaited).first().scrollIntoViewIfNeeded()
    await phone.page.waitForFunction(hasStoppedFading)
    await onStop(name)
  }

  await stop('map-empty', 'Ingen observationer i perioden')
  await sendSamples(server.url)
  await phone.tap('Opdatér kortet')
  await stop('map', /^[1-9]\d* rapporter/)

  for (const leg of [
    browsing,
    reporting,
    reading,
    reportingAKill,
    infoAndDeletion,
    withoutNetwork
  ]) {
    await leg(phone, stop, server)
  }
}
