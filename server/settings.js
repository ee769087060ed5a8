import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { parse as parseEnv } from 'dotenv'
import envSchema from 'env-schema'
import ipaddr from 'ipaddr.js'

import { OperatorError } from './errors.js'

const wholeNumber = (fallback, minimum, maximum = 1e9) => ({
  type: 'integer',
  default: fallback,
  minimum,
  maximum
})

const VARIABLES = {
  PORT: wholeNumber(3000, 0, 65535),
  HOST: { type: 'string', default: '127.0.0.1' },
  DATA_DIR: { type: 'string', default: './data' },
  SECRET_FILE: { type: 'string' },
  PUBLIC_URL: { type: 'string' },
  OPERATOR_NAME: { type: 'string' },
  OPERATOR_CONTACT: { type: 'string' },
  TLS_CERT: { type: 'string' },
  TLS_KEY: { type: 'string' },
  TRUSTED_PROXY: { type: 'string' },
  ADDRESS_REPORTS_PER_HOUR: wholeNumber(60, 1),
  ADDRESS_FLAGS_PER_HOUR: wholeNumber(120, 1),
  ADDRESS_FAILED_CODES_PER_HOUR: wholeNumber(60, 1),
  ADDRESS_UPLOADS_AT_ONCE: wholeNumber(8, 1),
  ALL_FAILED_CODES_PER_HOUR: wholeNumber(300, 1),
  DISK_RESERVE_MB: wholeNumber(256, 0),
  UPLOAD_STALL_SECONDS: wholeNumber(60, 1, 120)
}

// The process's variables over those of `.env` in the working folder.
export function readEnvironment() {
  const file = existsSync('.env') ? readFileSync('.env') : Buffer.alloc(0)
  // In UTF-16, every other byte of plain text is zero.
  if (file.includes(0)) throw new OperatorError('.env looks like UTF-16. Save it as UTF-8.')
  const values = parseEnv(file)
  const garbled = Object.keys(VARIABLES).find(name => values[name]?.includes('\ufffd'))
  if (garbled) throw new OperatorError(`${garbled} in .env is not UTF-8. Save the file as UTF-8.`)
  return { ...values, ...process.env }
}

export function parseSettings(environment) {
  const env = validate(environment)
  if (Boolean(env.TLS_CERT) !== Boolean(env.TLS_KEY)) {
    throw new OperatorError('Set both TLS_CERT and TLS_KEY, or neither.')
  }

  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    secretFile: resolve(env.SECRET_FILE ?? join(env.DATA_DIR, 'secret')),
    publicUrl: env.PUBLIC_URL && parsePublicUrl(env.PUBLIC_URL),
    operator: { name: env.OPERATOR_NAME, contact: env.OPERATOR_CONTACT },
    isCleartextPublic: !env.TLS_CERT && !isLoopback(env.HOST),
    tls: env.TLS_CERT && { certFile: env.TLS_CERT, keyFile: env.TLS_KEY },
    trustedProxies: env.TRUSTED_PROXY?.split(',').map(parseProxy),
    addressCeilings: {
      report: env.ADDRESS_REPORTS_PER_HOUR,
      flag: env.ADDRESS_FLAGS_PER_HOUR,
      failedCode: env.ADDRESS_FAILED_CODES_PER_HOUR
    },
    serverCeilings: { failedCode: env.ALL_FAILED_CODES_PER_HOUR },
    diskReserveBytes: env.DISK_RESERVE_MB * 2 ** 20,
    uploadsPerAddress: env.ADDRESS_UPLOADS_AT_ONCE,
    uploadStallMs: env.UPLOAD_STALL_SECONDS * 1000
  }
}

const isLoopback = host =>
  host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')

function parsePublicUrl(text) {
  if (/^https?:\/\/[^\s?#]+$/i.test(text) && URL.canParse(text)) return text.replace(/\/+$/, '')
  throw new OperatorError(`PUBLIC_URL must be like https://ulvekort.example, not "${text}".`)
}

function validate(environment) {
  // `PORT=` on a line of its own means "not set".
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''))
  try {
    return envSchema({ schema: { type: 'object', properties: VARIABLES }, data, env: false })
  } catch (error) {
    if (!error.errors) throw error
    const name = error.errors[0].instancePath.slice(1)
    const { minimum, maximum } = VARIABLES[name]
    throw new OperatorError(
      `${name} must be a whole number from ${minimum} to ${maximum}, not "${data[name]}".`
    )
  }
}

function parseProxy(text) {
  const proxy = text.trim()
  const [address] = proxy.split('/')
  const isAddress = ipaddr.IPv4.isValidFourPartDecimal(address) || ipaddr.IPv6.isValid(address)
  if (isAddress && (proxy === address || ipaddr.isValidCIDR(proxy))) return proxy
  throw new OperatorError(`TRUSTED_PROXY must list IP addresses or CIDR ranges, not "${proxy}".`)
}
