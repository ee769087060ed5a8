import { screen } from '@testing-library/react-native'

import { exifClock } from '../exifClock'
import { phone } from '../phone/phone'
import { makePhoto } from '../photos'

import { openApp, openTab, tap } from './app'

export async function openForm(kind = 'Observation') {
  await openTab('Indberet')
  await tap(kind)
}

export async function takeFix() {
  await tap(/^Hent GPS-position/)
  await screen.findByRole('button', { name: 'Hent GPS-position igen' })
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
  await tap(/^(Vælg|Skift) foto$/)
  await screen.findByRole('button', { name: /^(Vælg|Skift) foto$/, busy: false })
}

// Returns the receipt's code.
export async function send(label = 'Indsend') {
  await tap(label)
  return (await screen.findByTestId('code')).props.children
}
