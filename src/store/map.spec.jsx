import { waitFor } from '@testing-library/react-native'

import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'
import { JUTLAND } from '../../test/server/install'

const storedView = () => app.storedState().mapSettings.view

test('views a few kilometres apart are stored alike, and all of Denmark as none', async () => {
  await app.reportByOther({ lat: 55.5, lng: 11.8 })
  await app.openApp()
  for (const place of [JUTLAND, { lat: 56.28, lng: 8.54 }]) {
    await app.moveMapTo(place, 13)
    await app.returnToApp()
    expect(storedView()).toEqual({ lat: 56.3, lng: 8.5, zoom: 11 })
  }

  await app.tap('Vis hele Danmark')
  await waitFor(() => expect(storedView()).toBeNull())
  expect(phone.camera.zoom).toBeLessThan(6.5)
})
