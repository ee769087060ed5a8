import { samplePhoto } from '../../../demo/samplePhoto.js'
import { travel } from '../../../rules/geography.js'
import { HOUR } from '../../../rules/time.js'
import { JUTLAND, newInstall } from '../../../test/server/install.js'

const refreshUnderSheet = ({ page }) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

const closeNotice = ({ page }) =>
  page.getByRole('alert').getByRole('button', { name: 'Luk' }).click()

// Starts on the person's own report, close in.
export async function reading(phone, stop, { url, moderation }) {
  // A complaint may open a mail, which a test must not.
  await phone.page.evaluate(() => (window.open = () => {}))
  const spot = travel(JUTLAND, 2500, 4.7)
  const { body } = await newInstall(url).report({
    ...spot,
    wolfCount: 2,
    notes: 'To dyr ved åen.',
    placedByHand: true
  })
  await newInstall(url).flag(body.id)
  await newInstall(url).flag(body.id)
  const { body: offensive } = await newInstall(url).report({
    ...spot,
    observedAt: Date.now() - HOUR,
    notes: 'Et navn og en adresse.',
    photo: await samplePhoto(spot, Date.now())
  })
  await moderation.redact(offensive.id, { notes: true })
  await newInstall(url).flag(offensive.id, 'offensive')

  await phone.map.tapMarkerNearCentre('verified')
  await stop('sheet-own', 'Verificeret')
  await viewingThePhoto(phone, stop)
  await phone.tap('Slet')
  await phone.tap('Annullér')
  await phone.tap('Luk')

  await phone.tap('Opdatér kortet')
  await phone.button(/^2 rapporter, heraf nye, .*\. Observation, ikke verificeret$/).click()
  await stop('sheet-pile', '2 rapporter her')
  await phone.map.rows().last().click()
  await stop('sheet-covered', 'afventer vurdering')
  await phone.tap('Vis fotoet')
  await phone.tap('Skjul på denne telefon')
  await stop('sheet-hidden', 'Rapporten er skjult')
  await phone.tap('Klag over rapporten')
  await stop('sheet-complaint', 'nævn reference')
  await closeNotice(phone)
  await phone.tap('Fortryd')
  await phone.tap('Skjul på denne telefon')
  await phone.tap('Tilbage til listen')

  await phone.map.rows().first().click()
  await stop('sheet', 'To dyr ved åen.')
  await flagging(phone, stop)
  await newInstall(url).deleteByCode(body.code)
  await refreshUnderSheet(phone)
  await stop('sheet-gone', 'Rapporten findes ikke længere')
  await phone.tap('Luk')

  await phone.openTab('Info')
  await stop('info-hidden', 'Skjulte rapporter')
  await phone.tap('Klag over rapporten')
  await stop('info-complaint', 'nævn reference')
  await closeNotice(phone)
  await phone.tap('Vis igen')
  await phone.openTab('Kort')
}

async function viewingThePhoto(phone, stop) {
  await phone.page.route(/\/photo$/, route => route.abort(), { times: 1 })
  await phone.tap('Vis fotoet i fuld skærm')
  await stop('photo-failed', 'Du ser en mindre udgave')
  await phone.tap('Prøv igen')
  await phone.tap('Forstør fotoet')
  await stop('photo', 'Ulvekort')
  await phone.tap('Formindsk fotoet')
  await phone.tap('Luk fotoet')
}

async function flagging(phone, stop) {
  await phone.tap('Sæt spørgsmålstegn')
  await stop('sheet-question', 'Du kan ikke fortryde')
  await phone.choose('Stødende eller udpeger en person')
  await phone.tap('Annullér')

  await phone.page.route('**/flag?*', route => route.abort(), { times: 1 })
  await phone.map.flagOpenReport('Virker forkert')
  await stop('sheet-failed', 'Vi fik ikke svar')
  await phone.button('Luk').first().click()
  await stop('map-failed-flag', 'blev ikke bekræftet')
  await phone.tap('Åbn rapporten')
  await phone.map.flagOpenReport()
  await stop('sheet-disputed', 'Rapporten vises som omstridt')
}
