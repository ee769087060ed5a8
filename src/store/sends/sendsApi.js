import { isCode } from '../../../rules/code'
import { IDEMPOTENCY_HEADER } from '../../../common/api'
import { settings } from '../../device/settings'
import { upload } from '../../device/upload'
import { readAnswer, request, tokenHeader } from '../api'

const isReceipt = body => isCode(body.code) && typeof body.id === 'string'

const headersFor = async key => ({ ...(await tokenHeader()), [IDEMPOTENCY_HEADER]: key })

export async function postReport({ key, fields, photo, onProgress, signal }) {
  const url = `${settings.apiUrl}/reports`
  const headers = await headersFor(key)
  const startedAt = Date.now()
  const answer = {
    ...(await upload({ url, headers, fields, photo, onProgress, signal })),
    startedAt
  }
  return { ...readAnswer(answer, isReceipt), isRepeat: answer.status === 200 }
}

export async function getReceipt(key, signal) {
  const answer = await request('GET', '/receipt', { headers: await headersFor(key), signal })
  return readAnswer(answer, isReceipt)
}

// The smallest call there is. Like any other, it sets the app's clock.
export async function pingServer(signal) {
  readAnswer(await request('GET', '/health', { signal }), body => body.status === 'ok')
}
