export async function infoAndDeletion(phone, stop) {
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
