import { randomUUID } from 'node:crypto'
import multipart from '@fastify/multipart'
import ipaddr from 'ipaddr.js'

import { IDEMPOTENCY_HEADER, isToken, TOKEN_HEADER } from '../../common/api.js'
import { FLAG_REASONS } from '../../rules/status.js'
import { ApiError } from '../errors.js'
import { flagReport } from '../services/moderation/flagging.js'
import { deleteByCode } from '../services/reports/deletion.js'
import { readReportForm } from './reportForm.js'
import {
  errorResponses,
  exactly,
  ID,
  NEEDS_TOKEN,
  receiptOf,
  REPORT,
  REPORT_FORM,
  SEND_HEADERS,
  STATUS
} from './schemas.js'
import { createUploadLimiter, discardUnread } from './uploadLimits.js'

const WRITE_ERRORS = ['invalid_token', 'rate_limited', 'unavailable']
const POST_ERRORS = [...WRITE_ERRORS, 'invalid', 'blocked', 'not_found', 'paused']
const FORM_ERRORS = ['outside_denmark', 'photo_required', 'too_large', 'unreadable_photo']

const SEND = {
  summary: 'Send a report',
  security: NEEDS_TOKEN,
  headers: SEND_HEADERS,
  response: {
    200: receiptOf('A repeat: the receipt of the first send'),
    201: receiptOf('Stored'),
    ...errorResponses(...POST_ERRORS, ...FORM_ERRORS)
  }
}

const RECEIPT = {
  summary: 'Ask whether a send arrived',
  security: NEEDS_TOKEN,
  headers: { ...SEND_HEADERS, required: [IDEMPOTENCY_HEADER] },
  response: { 200: receiptOf('It did'), ...errorResponses('invalid', 'invalid_token', 'not_found') }
}

const FLAG = {
  summary: 'Question a report',
  security: NEEDS_TOKEN,
  querystring: {
    type: 'object',
    properties: { reason: { type: 'string', enum: FLAG_REASONS, default: FLAG_REASONS[0] } }
  },
  response: {
    200: exactly('The report as it is now', { status: STATUS, report: REPORT }),
    ...errorResponses(...POST_ERRORS, 'already_flagged')
  }
}

const DELETE = {
  summary: 'Delete a report by its code',
  security: NEEDS_TOKEN,
  response: { 200: exactly('Deleted', { id: ID }), ...errorResponses(...WRITE_ERRORS, 'not_found') }
}

// One IPv6 subscriber often has a whole /56, the first seven bytes, to choose addresses from.
function networkOf(address) {
  if (!ipaddr.isValid(address)) return 'unknown'
  const ip = ipaddr.process(address)
  return ip.kind() === 'ipv6' ? ip.toByteArray().slice(0, 7).join(':') : ip.toString()
}

function identifyCaller(request, keyring) {
  const token = request.headers[TOKEN_HEADER]
  if (!isToken(token)) throw new ApiError('invalid_token')
  return { token, tokenHash: keyring.hashToken(token), network: networkOf(request.ip) }
}

// The routes that need an install token.
export async function tokenRoutes(server, services) {
  const { keyring, sending, settings } = services
  const limitUpload = createUploadLimiter(settings)
  const sendOf = ({ caller, headers }) => ({
    ...caller,
    key: headers[IDEMPOTENCY_HEADER] ?? randomUUID()
  })

  server.register(multipart)
  server.decorateRequest('caller', null)
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store')
    request.caller = identifyCaller(request, keyring)
  })
  server.addHook('onSend', async (request, reply) => discardUnread(request.raw, reply.raw))

  server.post(
    '/reports',
    { schema: SEND, config: { form: REPORT_FORM } },
    async (request, reply) => {
      const { receipt, isNew } = await limitUpload(request.raw, request.caller.network, read =>
        sending.submit(sendOf(request), () => read(() => readReportForm(request)))
      )
      reply.code(isNew ? 201 : 200)
      return receipt
    }
  )

  server.get('/receipt', { schema: RECEIPT }, async request => {
    const receipt = await sending.findReceipt(sendOf(request))
    if (!receipt) throw new ApiError('not_found')
    return receipt
  })

  server.post('/reports/:id/flag', { schema: FLAG }, async ({ caller, params, query }) => {
    const report = flagReport(services, caller, params.id, query.reason)
    return { status: report.status, report }
  })

  server.delete('/reports/by-code/:code', { schema: DELETE }, async ({ caller, params }) => ({
    id: deleteByCode(services, caller, params.code)
  }))
}
