import { samplePhoto } from '../../demo/samplePhoto.js'
import { sendSamples } from '../../demo/samples.js'
import { travel } from '../../rules/geography.js'
import { HOUR } from '../../rules/limits.js'
import { JUTLAND, newInstall } from '../../test/server/install.js'

// Runs in the page. A spinner never stops, and does not count.
const hasStoppedFading = () =>
  document
    .getAnimations()
    .every(
      ({ playState, effect }) =>
        playState !== 'running' || effect.getTiming().iterations === Infinity
    )

// Walks through every screen and state of an app whose server is empty, and stops at each to call
// `look(name)`. The screenshots and the accessibility checks are both made on this walk.
export async function tour(phone, server, look) {
  const stop = async (name, awaited) => {
    await phone.text(awaited).first().scrollIntoViewIfNeeded()
    await phone.page.waitForFunction(hasStoppedFading)
    await look(name)
  }

  await stop('map-empty', 'Ingen observationer i perioden')
  await sendSamples(server.url)
  await phone.tap('Opdatér kortet')
  await stop('map', /^[1-9]\d* rapporter/)

  for (const leg of [reporting, reading, reportingAKill, infoAndDeletion, withoutNetwork]) {
    await leg(phone, stop, server)
  }
}

async function reporting(phone, stop) {
  await phone.openTab('Indberet')
  await stop('report', 'Hold afstand')
  await phone.tap('Observation')
  await stop('form-empty', 'Ny observation')
  await phone.takeFix()
  await phone.pickPhoto(await samplePhoto(JUTLAND, Date.now() - 5 * HOUR))
  await stop('form-mismatch', 'Brug fotoets tidspunkt')
  await phone.tap('Brug fotoets tidspunkt')
  await phone.control('textbox', 'Noter').fill('Krydsede heden mod vest og forsvandt i plantagen.')
  await phone.tap(/^Skift tidspunkt/)
  await stop('form-time', 'Tidspunkt')
  await phone.tap(/^Skift tidspunkt/)
  await stop('form', 'Foto matcher')
  await phone.tap('Tilbage')
  await stop('form-leave', 'Kassér rapporten?')
  await phone.tap('Bliv her')

  await phone.page.route('**/reports', () => {}, { times: 1 })
  await phone.tap('Indsend')
  await stop('form-sending', 'Sender …')
  await phone.tap('Annullér')
  await stop('form-failed', 'Afsendelsen er afbrudt')
  await phone.send('Prøv igen')
  await stop('receipt', 'Din slettekode')
  await phone.tap('Se på kortet')
}

async function reading(phone, stop, { url }) {
  const other = { ...travel(JUTLAND, 1500, 1.6), wolfCount: 2, notes: 'To dyr ved åen.' }
  const { body } = await newInstall(url).report(other)
  await newInstall(url).report({ ...other, observedAt: Date.now() - HOUR })
  await newInstall(url).flag(body.id)
  await newInstall(url).flag(body.id)
  await phone.tap('Opdatér kortet')

  await phone.tapMarkerNearCentre('verified')
  await stop('sheet-own', 'Verificeret')
  await phone.tap('Vis fotoet i fuld skærm')
  await stop('sheet-photo', 'Ulvekort')
  await phone.tap('Luk fotoet')
  await phone.tap('Luk')

  await phone.tapMarkerNearCentre('unverified')
  await stop('sheet', '1 af 2')
  await phone.tap('Sæt spørgsmålstegn')
  await stop('sheet-question', 'Du kan ikke fortryde')
  await phone.page.route('**/flag', route => route.abort(), { times: 1 })
  await phone.tap('Ja, markér')
  await stop('sheet-failed', 'Vi fik ikke svar')
  await phone.tap('Prøv igen')
  await stop('sheet-disputed', 'Tak – markeret')
  await phone.tap('Luk')

  await phone.tapMarkerNearCentre('disputed')
  await newInstall(url).deleteByCode(body.code)
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await stop('sheet-gone', 'Rapporten findes ikke længere')
  await phone.tap('Luk')

  await phone.control('switch', 'Revirer').click()
  for (let step = 0; step < 2; step++) await phone.tap('Zoom ud')
  await stop('map-territories', 'Revirer')
}

async function reportingAKill(phone, stop) {
  await phone.openForm('Aflivning')
  await stop('form-kill', 'Det bliver offentligt')
  await phone.tap('Én ulv mere')
  await phone.page.context().clearPermissions()
  await phone.page.context().grantPermissions([])
  await phone.page.reload()
  await stop('form-restored-denied', 'Din kladde er gendannet')
  await phone.tap('Kassér kladden')
  await phone.tap('Kassér')
}

async function infoAndDeletion(phone, stop) {
  await phone.openTab('Info')
  await stop('info', 'Om Ulvekort')
  await stop('info-legend', 'Datakilder')
  await phone.tap(/^Privatlivspolitik/)
  await stop('privacy', 'Kort fortalt')
  await phone.tap(/^Slet en rapport/)
  await phone.control('textbox', 'Slettekode').fill('K7M2PQ')
  await phone.tap('Slet rapport')
  await stop('delete-question', 'Det kan ikke fortrydes')
  await phone.tap('Slet')
  await stop('delete', 'Koden findes ikke')
}

async function withoutNetwork(phone, stop) {
  await phone.page.route('**/reports?*', route => route.abort())
  await phone.page.reload()
  await stop('map-offline', 'Offline – viser gemte data')
  await phone.page.evaluate(() => localStorage.clear())
  await phone.page.reload()
  await stop('map-failed', 'Rapporterne kunne ikke hentes')
}
