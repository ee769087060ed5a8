export async function infoAndDeletion(phone, stop) {
  await phone.openTab('Info')
  await phone.tap(/Observation · /)
  await phone.tap('Luk')
  await phone.openTab('Info')
  await stop('info', 'Om Ulvekort')
  await stop('info-codes', 'Glem koden')
  await stop('info-contacts', 'Klag over en rapport')
  await stop('info-legend', 'Datakilder')

  // The links lead to the dialler and to other hosts, which a test must not open.
  await phone.page.evaluate(() => {
    window.open = () => {}
    navigation.addEventListener(
      'navigate',
      event => event.destination.url.startsWith('tel:') && event.preventDefault()
    )
  })
  await phone.tap('Ring 112')
  for (const link of await phone.page.getByRole('link').all()) await link.click()
  await phone.tap(/^Klag over en rapport/)
  await phone.tap('Luk')
  await phone.tap(/^Angrebne husdyr/)
  await stop('help', 'Husdyr er angrebet')
  await phone.tap('Ring 30 34 15 30')
  await phone.tap('Ring 1812')
  await phone.tap('Tilbage')

  await phone.tap(/^Vilkår for brug/)
  await stop('terms', 'Det må du ikke sende')
  await phone.tap('Tilbage')
  await phone.tap(/^Privatlivspolitik/)
  await stop('privacy', 'Kort fortalt')
  await phone.tap(/^Slet en rapport/)
  await phone.control('textbox', 'Slettekode').fill('K7M2PQ')
  await phone.tap('Slet rapport')
  await stop('delete-question', 'Det kan ikke fortrydes')
  await phone.tap('Slet')
  await stop('delete', 'Koden findes ikke')
  await phone.tap('Luk')

  await phone.tap(/^Kopiér koden/)
  await phone.tap(/^Slet rapporten med koden/)
  await phone.tap('Annullér')
  await phone.tap(/^Glem koden/)
  await stop('forget-question', 'rapporten slettes ikke')
  await phone.tap('Annullér')
  await phone.tap(/^Glem koden/)
  await phone.tap('Glem')
  await stop('info-forgotten', 'Når du indsender en rapport')
}
