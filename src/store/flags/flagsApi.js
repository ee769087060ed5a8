import { parseReport, readAnswer, request, tokenHeader } from '../api'

// Returns the report as it is listed after the flag.
export async function postFlag(reportId, reason) {
  const answer = await request('POST', `/reports/${reportId}/flag?reason=${reason}`, {
    headers: await tokenHeader()
  })
  return parseReport(readAnswer(answer, body => body.report?.id === reportId).report)
}
