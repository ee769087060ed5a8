// XMLHttpRequest, because fetch reports no upload progress.
export function post({ url, headers, contentType, body, onSent }) {
  const request = new XMLHttpRequest()
  const answer = new Promise((resolve, reject) => {
    request.onload = () =>
      resolve({
        status: request.status,
        headers: { get: name => request.getResponseHeader(name) },
        text: request.responseText
      })
    request.onerror = reject
    request.onabort = reject
  })
  request.upload.onprogress = ({ loaded, total }) => onSent(loaded, total)
  request.open('POST', url)
  request.setRequestHeader('content-type', contentType)
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
  request.send(body)

  return { answer, cancel: () => request.abort() }
}
