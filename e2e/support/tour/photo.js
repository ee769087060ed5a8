// Drags a finger across the editor's photo. Points are `[x, y]`, in fractions of the part on show.
export async function dragOnPhoto({ page }, from, to, steps = 3) {
  // A trial waits until the editor has faded in and takes touches.
  await page.getByTestId('editor-canvas').click({ trial: true })
  const { x, y, width, height } = await page.getByTestId('editor-view').boundingBox()
  const onPage = ([across, down]) => [x + across * width, y + down * height]

  await page.mouse.move(...onPage(from))
  await page.mouse.down()
  await page.mouse.move(...onPage(to), { steps })
  await page.mouse.up()
}

// In a form that has a photo.
export async function editingThePhoto(phone, stop) {
  await phone.tap('Vis fotoet, som andre vil se det')
  await phone.tap('Luk fotoet')
  await phone.tap('Beskær eller dæk over')
  await phone.tap('Annullér')

  await phone.tap('Beskær eller dæk over')
  await phone.choose('Dæk over')
  await dragOnPhoto(phone, [0.5, 0.5], [0.5, 0.5])
  await phone.tap('Fortryd')
  await dragOnPhoto(phone, [0.15, 0.78], [0.42, 0.86])
  await stop('photo-boxes', 'Træk over det, der skal skjules')
  await phone.choose('Beskær')
  await dragOnPhoto(phone, [0, 0], [0.12, 0.1])
  await dragOnPhoto(phone, [1, 1], [0.88, 0.88])
  await stop('photo-editor', 'Træk i rammens hjørner')
  await phone.tap('Færdig')
  await phone.button('Færdig').waitFor({ state: 'hidden' })
}
