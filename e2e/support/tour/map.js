import { travel } from '../../../rules/geography.js'
import { HOUR } from '../../../rules/time.js'
import { JUTLAND, newInstall } from '../../../test/server/install.js'

export async function reading(phone, stop, { url }) {
  const other = { ...travel(JUTLAND, 1500, 1.6), wolfCount: 2, notes: 'To dyr ved åen.' }
  const { body } = await newInstall(url).report(other)
  await newInstall(url).report({ ...other, observedAt: Date.now() - HOUR })
  await newInstall(url).flag(body.id)
  await newInstall(url).flag(body.id)
  await phone.tap('Opdatér kortet')

  await phone.map.tapMarkerNearCentre('verified')
  await stop('sheet-own', 'Verificeret')
  await phone.tap('Vis fotoet i fuld skærm')
  await stop('sheet-photo', 'Ulvekort')
  await phone.tap('Luk fotoet')
  await phone.tap('Luk')

  await phone.map.tapMarkerNearCentre('unverified')
  await stop('sheet', '1 af 2')
  await phone.tap('Sæt spørgsmålstegn')
  await stop('sheet-question', 'Du kan ikke fortryde')
  await phone.page.route('**/flag', route => route.abort(), { times: 1 })
  await phone.tap('Ja, markér')
  await stop('sheet-failed', 'Vi fik ikke svar')
  await phone.tap('Prøv igen')
  await stop('sheet-disputed', 'Tak – markeret')
  await phone.tap('Luk')

  await phone.map.tapMarkerNearCentre('disputed')
  await newInstall(url).deleteByCode(body.code)
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await stop('sheet-gone', 'Rapporten findes ikke længere')
  await phone.tap('Luk')

  await phone.control('switch', 'Revirer').click()
  for (let step = 0; step < 2; step++) await phone.tap('Zoom ud')
  await stop('map-territories', 'Revirer')
}

export async function withoutNetwork(phone, stop) {
  await phone.page.route('**/reports?*', route => route.abort())
  await phone.page.reload()
  await stop('map-offline', 'Offline – viser gemte data')
  await phone.page.evaluate(() => localStorage.clear())
  await phone.page.reload()
  await stop('map-failed', 'Rapporterne kunne ikke hentes')
}
