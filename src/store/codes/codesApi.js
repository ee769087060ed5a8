import { readAnswer, request, tokenHeader } from '../api'

export async function deleteByCode(code) {
  const answer = await request('DELETE', `/reports/by-code/${code}`, {
    headers: await tokenHeader()
  })
  return readAnswer(answer, body => typeof body.id === 'string')
}
