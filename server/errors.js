// Every `error` that the API answers with, and its status and message.
export const API_ERRORS = {
  invalid: [400, 'Ugyldig forespørgsel'],
  outside_denmark: [400, 'Kun observationer i Danmark'],
  photo_required: [400, 'Et foto er påkrævet ved aflivning'],
  invalid_token: [401, 'Installationsnøglen mangler eller er ugyldig'],
  blocked: [403, 'Indsendelse blokeret'],
  proxy_required: [403, 'Serveren kan kun bruges over HTTPS'],
  not_found: [404, 'Rapporten findes ikke'],
  no_such_route: [404, 'Adressen findes ikke'],
  already_flagged: [409, 'Du har allerede sat spørgsmålstegn ved denne rapport'],
  too_large: [413, 'Indsendelsen er for stor'],
  unreadable_photo: [415, 'Fotoet kan ikke læses'],
  rate_limited: [429, 'For mange forsøg. Prøv igen senere'],
  internal: [500, 'Der opstod en fejl på serveren'],
  unavailable: [503, 'Serveren kan ikke tage imod lige nu. Prøv igen om lidt'],
  paused: [503, 'Der er midlertidigt lukket. Prøv igen senere']
}

// `details` are further fields of the answer's body.
export class ApiError extends Error {
  constructor(code, { message, waitMs, details } = {}) {
    const [status, usualMessage] = API_ERRORS[code]
    super(message ?? usualMessage)
    Object.assign(this, { code, status, waitMs, details })
  }
}

export const invalid = field => new ApiError('invalid', { message: `Ugyldigt felt: ${field}` })

export const unavailable = () => new ApiError('unavailable', { waitMs: 30_000 })

// An error that the operator can fix. Its message is the one line that the command prints.
export class OperatorError extends Error {}
