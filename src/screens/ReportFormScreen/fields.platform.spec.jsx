import { fireEvent, screen } from '@testing-library/react-native'

import { toWholeMinute } from '../../../rules/reportChecks'
import { DAY, HOUR, MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

test('an untouched form sends one wolf, seen as the form opened', async () => {
  const before = toWholeMinute(Date.now())
  await app.startReport()

  const stored = await app.sendAndRead()
  expect(stored).toMatchObject({ kind: 'sighting', wolfCount: 1, notes: null, photoUrl: null })
  expect(stored.observedAt).toBeGreaterThanOrEqual(before)
})

test('a chosen time is the one stored', async () => {
  const noonDaysAgo = new Date(Date.now() - 3 * DAY).setHours(12, 34, 0, 0)
  await app.startReport()
  await app.chooseTime(noonDaysAgo)

  await app.see(/kl\. 12\.34$/)
  expect((await app.sendAndRead()).observedAt).toBe(noonDaysAgo)
})

test('a time in the future is never sent', async () => {
  await app.startReport()
  await app.chooseTime(Date.now() + 5 * HOUR)

  expect((await app.sendAndRead()).observedAt).toBeLessThanOrEqual(Date.now())
})

test('a time more than 30 days back is never sent', async () => {
  await app.startReport()
  await app.chooseTime(new Date(Date.now() - 40 * DAY).setHours(0, 0, 0, 0))

  await app.send()
  const { reports } = app.server.store
  const [{ reportId }] = app.savedCodes()
  expect(reports.byId(reportId).observedAt).toBeGreaterThan(Date.now() - 30 * DAY - 5 * MINUTE)
})

test('the count stays within 1 and 20', async () => {
  await app.startReport()
  expect(app.button('Én ulv mindre')).toBeDisabled()

  for (let count = 1; count < 20; count++) await app.tap('Én ulv mere')
  expect(app.button('Én ulv mere')).toBeDisabled()
  await app.tap('Én ulv mindre')
  expect((await app.sendAndRead()).wolfCount).toBe(19)
})

test('499 × "å" and one "🐺" is a full note, and one more is too long', async () => {
  const full = `${'å'.repeat(499)}🐺`
  await app.startReport()

  app.type('Noter', `${full}!`)
  await app.see('501 af 500 tegn')
  await app.see('Forkort noterne til 500 tegn.')
  expect(app.button('Indsend')).toBeDisabled()

  app.type('Noter', full)
  await app.see('500 af 500 tegn')
  expect((await app.sendAndRead()).notes).toBe(full)
})

test('typing renders no map', async () => {
  await app.reportByOther()
  await app.startReport()
  const renders = { ...phone.renders }

  for (const typed of ['U', 'Ul', 'Ulv']) app.type('Noter', typed)
  await app.see('3 af 500 tegn')
  expect(phone.renders).toEqual(renders)
})

test('the notes say that they are public once they are used', async () => {
  await app.startReport()
  expect(screen.queryByText(/^Alle kan læse noterne/)).toBeNull()

  fireEvent(screen.getByLabelText('Noter'), 'focus')
  await app.see(/^Alle kan læse noterne/)
})
