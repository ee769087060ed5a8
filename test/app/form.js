import { screen } from '@testing-library/react-native'

import { exifClock } from '../../demo/exifTags'
import { phone } from '../phone/phone'
import { makePhoto } from '../photos'

import { openApp, openTab, see, storedReports, tap } from './app'
import { layOutMap } from './map'

export async function openForm(kind = 'Observation') {
  await openTab('Indberet')
  await tap(kind)
}

// Answers "Her", also where the form has a place already.
export async function takeFix() {
  if (screen.queryByRole('button', { name: /^Skift sted/, expanded: false }))
    await tap(/^Skift sted/)
  await tap(/^Her, hvor jeg står/)
  await screen.findByRole('button', { name: /^Skift sted/, expanded: false })
}

// Opens the app and fills a form far enough to send it.
export async function startReport(kind) {
  await openApp()
  await openForm(kind)
  await takeFix()
}

export const photoTaken = ({ lat, lng }, time = Date.now()) =>
  makePhoto({ lat, lng, ...exifClock(time) })

export async function pickPhoto(file) {
  phone.gallery.next = file
  await tap(/^(Vælg|Skift) foto/)
  await screen.findByRole('button', { name: /^(Vælg|Skift) foto/, busy: false })
}

// Publishes a kill from its last look, too. Returns the receipt's code.
export async function send(label = 'Indsend') {
  await tap(label)
  if (screen.queryByRole('button', { name: 'Offentliggør' })) await tap('Offentliggør')
  return (await screen.findByTestId('code')).props.children
}

export async function sendAndRead(label) {
  await send(label)
  const [stored] = await storedReports()
  return { ...stored, observedAt: Date.parse(stored.observedAt) }
}

export async function chooseTime(time) {
  await tap(/^Skift tidspunkt/)
  await phone.chooseTime(time)
}

// On the place picker, which must be open.
export async function choosePlace({ lat, lng }) {
  await layOutMap()
  await phone.moveMap({ center: { latitude: lat, longitude: lng }, zoom: 12 })
  await tap('Brug dette sted')
  await see('Valgt på kortet')
}

export async function saveForLater() {
  if (!screen.queryByRole('button', { name: 'Gem til senere' })) await tap('Tilbage')
  await tap('Gem til senere')
}
