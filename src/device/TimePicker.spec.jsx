import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { choosableTimes } from '../../rules/reportChecks'
import { phone } from '../../test/phone/phone'
import { answerTimeDialog } from '../../test/phone/timeDialogs'
import { TimePicker } from './TimePicker'

const at = Date.parse

function open(now) {
  const { earliest, latest } = choosableTimes(at(now))
  const props = {
    value: latest,
    min: earliest,
    max: latest,
    onChange: jest.fn(),
    onClose: jest.fn()
  }
  const { rerender } = render(<TimePicker {...props} />)
  return { ...props, update: changes => rerender(<TimePicker {...props} {...changes} />) }
}

test.each([
  ['before midnight', '2026-01-14T23:10Z', '2026-01-14T22:50Z'],
  ['before the spring change', '2026-03-29T10:00Z', '2026-03-28T01:30Z'],
  ['before the autumn change', '2026-10-26T10:00Z', '2026-10-24T20:00Z'],
  ['in the first of two autumn hours', '2026-10-25T01:10Z', '2026-10-25T00:30Z'],
  ['in the second of two autumn hours', '2026-10-25T01:50Z', '2026-10-25T01:30Z']
])('gives a time %s', async (_, now, chosen) => {
  const { onChange } = open(now)
  await phone.chooseTime(at(chosen))

  expect(onChange.mock.calls).toEqual([[at(chosen)]])
})

if (Platform.OS === 'android') {
  const NOW = '2026-06-10T10:00Z'
  const YESTERDAY = at('2026-06-09T19:45Z')

  test('asks once, and answers the newest form, however often that is drawn', async () => {
    const { update, onClose } = open(NOW)
    const onChange = jest.fn()

    update({ max: at('2026-06-10T10:01Z') })
    await answerTimeDialog(YESTERDAY)
    update({ max: at('2026-06-10T10:02Z'), onChange })
    await answerTimeDialog(YESTERDAY)

    expect(onChange.mock.calls).toEqual([[YESTERDAY]])
    expect(onClose).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['day', []],
    ['time', [YESTERDAY]]
  ])('changes nothing when the %s is dismissed', async (_, answers) => {
    const { onChange, onClose } = open(NOW)
    for (const answer of answers) await answerTimeDialog(answer)
    await phone.dismissTimeDialog()

    expect(onChange).not.toHaveBeenCalled()
    expect(onClose).toHaveBeenCalledTimes(1)
  })
}
