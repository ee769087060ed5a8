// Writes the OpenAPI document from the routes' schemas, to docs/openapi.json or the given path.
import { readFile, writeFile } from 'node:fs/promises'
import swagger from '@fastify/swagger'
import Fastify from 'fastify'
import { format } from 'prettier'

import { TOKEN_BYTES, TOKEN_HEADER } from '../common/api.js'
import { allRoutes } from '../server/routes/httpServer.js'
import { openServices } from '../server/services/openServices.js'
import { parseSettings } from '../server/settings.js'

const inPackage = path => new URL(`../${path}`, import.meta.url)
const target = process.argv[2] ?? inPackage('docs/openapi.json')
const { version } = JSON.parse(await readFile(inPackage('package.json')))

const installToken = {
  type: 'apiKey',
  in: 'header',
  name: TOKEN_HEADER,
  description: `${TOKEN_BYTES} random bytes in base64, made by the app`
}

// A multipart form is read by its route, not validated by Fastify, so its schema is in `config`.
function withForm({ schema, url, route }) {
  const body = route.config?.form
  return { url, schema: body ? { ...schema, body, consumes: ['multipart/form-data'] } : schema }
}

const services = await openServices({ settings: parseSettings({}), memory: true, now: Date.now })
const server = Fastify()
await server.register(swagger, {
  openapi: {
    info: { title: 'Ulvekort', version },
    components: { securitySchemes: { installToken } }
  },
  transform: withForm
})
await server.register(allRoutes, { services }).ready()

await writeFile(
  target,
  await format(JSON.stringify(server.swagger()), { parser: 'json', printWidth: 100 })
)
await services.close()
