import { samplePhoto } from '../../../demo/samplePhoto.js'
import { HOUR } from '../../../rules/time.js'
import { JUTLAND } from '../../../test/server/install.js'

export async function reporting(phone, stop) {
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

export async function reportingAKill(phone, stop) {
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
