import { fireEvent, screen } from '@testing-library/react-native'

import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'

test('Info can call 112, and its privacy policy has the rules’ numbers and the operator', async () => {
  await app.openApp()
  await app.openTab('Info')
  await app.tap('Ring 112')
  expect(phone.openedUrls).toEqual(['tel:112'])

  await app.tap(/^Privatlivspolitik/)
  await app.see(/afrundes til 500\sm.*op til 1\skm/)
  await app.see(/i op til 30 dage.*efter 180 dage/)
  await app.see(/artikel 6, stk\. 1, litra f/)
  await app.see(/ret til indsigt.*Skriv til kontakt@ulvekort\.example/)
  await app.see(/overføre dem til USA/)
  await app.see(/Foreningen Ulvekort\s+kontakt@ulvekort\.example/)
})

test('Info has the terms, the operator’s contact, and a link to the official monitoring', async () => {
  await app.openApp()
  await app.openTab('Info')
  await app.see(/vises på kortet i op til 30 dage/)
  await app.see(/^Skriv til kontakt@ulvekort\.example/)
  screen.getAllByRole('link').forEach(link => fireEvent.press(link))
  await app.tap(/^Klag over en rapport/)
  expect(phone.openedUrls).toEqual([
    'https://www.ulveatlas.dk',
    'mailto:kontakt@ulvekort.example?subject=Klage%20til%20Ulvekort'
  ])

  await app.tap(/^Vilkår for brug/)
  await app.see('Det må du ikke sende')
})

test.each(['Indberet', 'Info'])('%s leads to the help, whose numbers can be called', async tab => {
  await app.openApp()
  await app.openTab(tab)
  await app.tap(/^Angrebne husdyr/)
  await app.see(/^Flyt ikke det døde dyr/)
  await app.tap('Ring 30 34 15 30')
  await app.tap('Ring 1812')

  expect(phone.openedUrls).toEqual(['tel:30341530', 'tel:1812'])
})
