import { blobAt } from './files.web'

// XMLHttpRequest, because fetch reports no upload progress.
export function postForm({ url, headers, fields, photo, onSent }) {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.append(name, value)
  if (photo) form.append('photo', blobAt(photo.uri), 'photo.jpg')

  const request = new XMLHttpRequest()
  const answer = new Promise((resolve, reject) => {
    request.onload = () =>
      resolve({
        status: request.status,
        retryAfter: request.getResponseHeader('retry-after'),
        text: request.responseText
      })
    request.onerror = reject
    request.onabort = reject
  })
  request.upload.onprogress = ({ loaded, total }) => onSent(loaded, total)
  request.open('POST', url)
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
  request.send(form)

  return { answer, cancel: () => request.abort() }
}
