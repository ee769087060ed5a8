import { waitFor } from '@testing-library/react-native'

import { MINUTE } from '../../rules/time'
import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'

let latitude

// Each is far enough from the others to get a marker of its own.
const arrive = () => app.reportByOther({ lat: (latitude += 0.7) })

const expectTagged = (tagged, all) =>
  waitFor(() => {
    const markers = app.drawnMarkers()
    expect([markers.filter(({ isNew }) => isNew).length, markers.length]).toEqual([tagged, all])
  })

async function leaveFor(minutes, comeBack = () => phone.setAppState('active')) {
  await phone.setAppState('background')
  phone.setClock(Date.now() + minutes * MINUTE)
  await comeBack()
}

beforeEach(async () => {
  latitude = 54.3
  await arrive()
})

async function visit() {
  await app.openApp()
  await expectTagged(0, 1)
}

test.each([
  ['a return to the app', undefined],
  ['a relaunch', app.restartApp]
])('a report is new until the person has been away for 30 minutes, by %s', async (_, comeBack) => {
  await visit()
  await arrive()
  await leaveFor(600, comeBack)
  await expectTagged(1, 2)

  await leaveFor(29, comeBack)
  await expectTagged(1, 2)
  await arrive()
  await leaveFor(29, comeBack)
  await expectTagged(2, 3)

  await arrive()
  await leaveFor(31, comeBack)
  await expectTagged(1, 4)
})

test('a report stays new for as long as the map is in use, and not while another tab is', async () => {
  await app.withFastClock(async advance => {
    await visit()
    await arrive()
    await app.returnToApp()
    await expectTagged(1, 2)
    for (const minutes of [20, 20]) {
      jest.setSystemTime(Date.now() + minutes * MINUTE)
      await advance(MINUTE)
    }
    await app.returnToApp()
    await expectTagged(1, 2)

    await app.openTab('Info')
    await advance(31 * MINUTE)
    await app.openTab('Kort')
    await expectTagged(0, 2)
  })
})

test('a refresh that arrives in the background uses up nothing', async () => {
  await visit()
  const { id } = await arrive()
  const { answered, release } = phone.network.delayNextAnswer('GET /reports')
  await app.returnToApp()
  await answered
  await phone.setAppState('background')
  release()
  await waitFor(() => expect(phone.storage.get('v1/reportList')).toContain(id))

  await leaveFor(600)
  await expectTagged(1, 2)
})

test('the loss of the saved list makes nothing new, and loses nothing that is', async () => {
  await visit()
  await arrive()
  await app.closeApp()
  phone.storage.delete('v1/reportList')
  await app.openApp()

  await expectTagged(1, 2)
})
