export async function browsing(phone, stop) {
  await phone.tap(/^\d+ nye$/)
  await stop('list-new', 'nye i hele landet')
  await phone.tap('Vis kort')

  for (const days of [2, 30, 7]) await phone.choose(`${days} dage`)
  await phone.tap(/^Type: /)
  await stop('map-types', 'Vis på kortet')
  await phone.tap('Luk')
  for (const type of ['Aflivninger', 'Verificerede', 'Alle']) await phone.map.chooseType(type)

  await phone.tap('Zoom ind')
  await phone.tap('Zoom ud')
  await phone.tap('Nær mig')
  await phone.page.getByTestId('own-position').waitFor()
  await phone.control('switch', 'Revirer').click()
  await phone.page.locator('.territory').first().dispatchEvent('click')
  await stop('map-near-me', 'omtrentligt område')
  await phone.tap('Luk')

  while (await phone.button('Zoom ud').isEnabled()) await phone.tap('Zoom ud')
  await phone.tap('Liste')
  await stop('list', 'rapporter i udsnittet')
  await phone.map.rows().first().click()
  await phone.tap('Luk')
  await phone.tap('Vis kort')
}

export async function withoutNetwork(phone, stop, { url }) {
  await phone.page.route('**/reports?*', route => route.abort())
  await phone.page.reload()
  await stop('map-offline', 'Offline – viser gemte data')
  const devtools = await phone.page.context().newCDPSession(phone.page)
  await devtools.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'indexeddb' })
  await phone.page.reload()
  await stop('map-failed', 'Rapporterne kunne ikke hentes')
  await phone.tap('Prøv igen')
}
