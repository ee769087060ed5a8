import { readAnswer, request, tokenHeader } from '../api'

export async function postFlag(reportId) {
  const answer = await request('POST', `/reports/${reportId}/flag`, {
    headers: await tokenHeader()
  })
  return readAnswer(answer, body => typeof body.status === 'string')
}
