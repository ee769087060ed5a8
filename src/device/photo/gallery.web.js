// A browser opens its chooser only during the tap, so nothing may be awaited before this.
export function chooseFromGallery() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    hidden: true
  })
  // Safari drops the events of an input that is not in the page.
  document.body.append(input)

  return new Promise(resolve => {
    input.onchange = () => resolve(input.files[0])
    input.oncancel = () => resolve(null)
    input.click()
  }).finally(() => input.remove())
}
