import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import { MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const SEND = 'POST /reports'

async function sendUnanswered(fault = phone.network.dropNextAnswer) {
  await app.startReport()
  app.type('Noter', 'Første')
  fault(SEND)
  await app.tap('Indsend')
  await app.see(/^Vi fik ikke svar/)
}

async function discardForm() {
  await app.tap('Tilbage')
  await app.see(/^Vi ved ikke, om rapporten nåede frem/)
  await app.tap('Kassér')
}

async function retryRefused(label = 'Prøv igen') {
  phone.network.answerNextWith(app.apiError(429, 'rate_limited'), SEND)
  await app.tap(label)
  await app.see(/^Du har sendt for mange rapporter/)
}

// One report, whose code the phone holds, and nothing left over.
async function expectSettled() {
  const [report, ...duplicates] = await app.storedReports()
  const [{ code, reportId }] = app.savedCodes()
  expect({ duplicates, reportId }).toEqual({ duplicates: [], reportId: report.id })
  await waitFor(() => expect([...app.storedKeys('send'), ...app.storedKeys('draft')]).toEqual([]))
  expect((await app.someoneElse().deleteByCode(code)).status).toBe(200)
}

test('a retry after a lost answer gives the same report’s code', async () => {
  await sendUnanswered()
  await app.send('Prøv igen')

  await app.see(/Der er kun én rapport\.$/)
  await expectSettled()
})

test('an edit after a send that had arrived shows that first receipt, and says so', async () => {
  await sendUnanswered()
  app.type('Noter', 'Anden')
  await app.send('Indsend')

  await app.see(/Ændringer efter det forsøg er ikke med/)
  expect(await app.storedReports()).toMatchObject([{ notes: 'Første' }])
  await expectSettled()
})

test('an edit is also named as missing when the receipt is found after a restart', async () => {
  await sendUnanswered()
  app.type('Noter', 'Anden')
  await app.restartApp()

  await app.see(/nåe(t|de) frem$/)
  if (screen.queryByText('Se kvitteringen')) await app.tap('Se kvitteringen')
  await app.see(/Ændringer efter det forsøg er ikke med/)
})

test('where either of two different tries may have arrived, the receipt says that', async () => {
  await sendUnanswered(phone.network.failNext)
  app.type('Noter', 'Anden')
  phone.network.dropNextAnswer(SEND)
  await app.tap('Indsend')
  await app.send('Prøv igen')

  await app.see(/dine seneste ændringer er måske ikke med/)
})

test.each([
  [
    'a restart with no signal',
    async () => {
      await phone.setOnline(false)
      await app.restartApp()
    }
  ],
  ['a later refusal', () => retryRefused()]
])(
  'after %s, nobody is told that a report which may be public was not sent',
  async (_, between) => {
    await sendUnanswered()
    await between()
    await app.tap('Tilbage')

    await app.see(/^Vi ved ikke, om rapporten nåede frem/)
  }
)

test('a send that was only ever refused is known not to have arrived', async () => {
  await app.startReport()
  await retryRefused('Indsend')
  await app.tap('Tilbage')

  await app.see(/^Rapporten er ikke sendt\. Gem/)
  expect(app.storedKeys('send')).toEqual([])
})

test.each([
  ['no network', () => phone.setOnline(false)],
  ['a network that carries nothing', () => ['GET /health', SEND].forEach(phone.network.failNext)]
])('a send that never left a phone with %s is not called public', async (_, cutOff) => {
  await app.startReport()
  await cutOff()
  await app.tap('Indsend')
  await app.see(/^Vi fik ikke svar/)
  expect(screen.queryByText(/alligevel frem/)).toBeNull()

  await app.tap('Gem til senere')
  await app.see(/Den er ikke sendt\.$/)
  expect(app.storedKeys('send')).toEqual([])
})

test('the news of a late receipt goes when its report is deleted', async () => {
  await sendUnanswered()
  await discardForm()
  await app.restartApp()
  await app.see('Din rapport nåede frem')

  await app.openTab('Info')
  await app.tap(/^Slet rapporten med koden/)
  await app.tap('Slet')
  await app.see('Rapport slettet')
  expect(screen.queryByText('Din rapport nåede frem')).toBeNull()
})

test('the code of a discarded form is found at the next launch', async () => {
  await sendUnanswered()
  await discardForm()
  await app.restartApp()

  await app.see('Din rapport nåede frem')
  await app.tap('Se kvitteringen')
  expect(screen.getByTestId('code')).toHaveTextContent(app.savedCodes()[0].code)
  await app.tap('Se på kortet')
  expect(screen.queryByText('Din rapport nåede frem')).toBeNull()
  await expectSettled()
})

test('a form that is still open turns into its receipt on reconnecting', async () => {
  await sendUnanswered()
  await phone.setOnline(false)
  await phone.setOnline(true)

  await app.see('Rapporten var allerede nået frem')
  expect(app.requestCount(SEND)).toBe(1)
  await expectSettled()
})

test('a draft that had arrived is dropped at launch', async () => {
  await sendUnanswered()
  await app.restartApp()

  await app.see(/nåe(t|de) frem$/)
  expect(screen.queryByText('Din kladde er gendannet')).toBeNull()
  await expectSettled()
})

test('a retry does not bring back a report that the operator has removed', async () => {
  await sendUnanswered()
  app.server.moderation.remove((await app.storedReports())[0].id)
  await app.tap('Prøv igen')

  await app.see('Rapporten nåede frem ved et tidligere forsøg og er siden slettet.')
  expect(await app.storedReports()).toEqual([])
})

test('a restored draft is still the same send', async () => {
  await sendUnanswered()
  phone.network.failNext('GET /receipt')
  await app.restartApp()
  await app.send()

  await app.see(/Der er kun én rapport\.$/)
  await expectSettled()
})

test('a draft that is saved for later after a lost answer turns into its receipt', async () => {
  await sendUnanswered()
  await app.see(/^Nåede rapporten alligevel frem/)
  await app.tap('Gem til senere')
  await app.see(/Den er måske allerede sendt og offentlig\.$/)

  await app.returnToApp()
  await app.see('Din rapport nåede frem')
  expect(screen.queryByText('Fortsæt kladde')).toBeNull()
  await expectSettled()
})

test('a phone that cannot read its attempts never says that a report was not sent', async () => {
  await app.startReport()
  const listing = jest
    .spyOn(AsyncStorage, 'getAllKeys')
    .mockRejectedValue(new Error('disk I/O error'))
  phone.network.failNext(SEND)
  await app.tap('Indsend')
  await app.see(/^Vi fik ikke svar/)
  await app.tap('Tilbage')

  await app.see(/^Vi ved ikke, om rapporten nåede frem/)
  listing.mockRestore()
})

test('a send that is under way is not searched for', async () => {
  await app.startReport()
  const { answered, release } = phone.network.delayNextAnswer(SEND)
  await app.tap('Indsend')
  await answered
  await app.returnToApp()
  await app.settle()
  release()

  await screen.findByTestId('code')
  expect(app.requestCount('GET /receipt')).toBe(0)
  expect(screen.queryByText('Rapporten var allerede nået frem')).toBeNull()
})

test('a new form is a new report, and leaves the pending one to be found', async () => {
  await sendUnanswered()
  await discardForm()
  await app.tap('Observation')
  await app.takeFix()
  await app.send()
  await app.restartApp()

  await app.see('Din rapport nåede frem')
  expect(await app.storedReports()).toHaveLength(2)
  expect(app.savedCodes()).toHaveLength(2)
})

test('a code that cannot be saved is shown with a warning, and saved later', async () => {
  await app.startReport()
  phone.storage.failsWrites = key => key.startsWith('v1/code/')
  const code = await app.send()
  await app.see('Koden kunne ikke gemmes på telefonen. Skriv den ned nu.')
  expect(app.loggedErrors).toMatchObject([{ error: 'Error', frames: expect.any(Array) }])
  expect(JSON.stringify(app.loggedErrors)).not.toContain(code)

  phone.storage.failsWrites = false
  await app.restartApp()
  await app.see(new RegExp(code))
  await expectSettled()
})

describe('a send that never arrived', () => {
  async function launchAfter(minutes) {
    const asked = app.requestCount('GET /receipt')
    const [key] = app.storedKeys('send')
    phone.storage.delete(key)
    phone.storage.set(key.replace(/\d+$/, Date.now() - minutes * MINUTE), '{}')
    await app.restartApp()
    await waitFor(() => expect(app.requestCount('GET /receipt')).toBeGreaterThan(asked))
    await app.settle()
  }

  beforeEach(() => sendUnanswered(phone.network.failNext))

  test('stays pending while the server might still be working on it', async () => {
    await launchAfter(1)
    await app.returnToApp()
    expect(app.storedKeys('send')).toHaveLength(1)
  })

  test('stays pending on a 404 that is not the server’s word', async () => {
    phone.network.answerNextWith({ status: 404, body: '<h1>Not found</h1>' }, 'GET /receipt')
    await launchAfter(20)
    expect(app.storedKeys('send')).toHaveLength(1)
  })

  test('is given up once the server says so, and keeps its draft', async () => {
    await launchAfter(20)
    await waitFor(() => expect(app.storedKeys('send')).toEqual([]))
    expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Første')
    await app.see('Rapporten er ikke sendt.')
  })
})
