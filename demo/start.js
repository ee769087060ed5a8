// Serves a copy of the browser build with a pretend position, on an in-memory server with samples.
import { cp, readFile, rm, writeFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

import { openServer } from '../server/openServer.js'
import { parseSettings } from '../server/settings.js'

import { PRETEND_POSITION } from './places.js'
import { samplePhoto } from './samplePhoto.js'
import { sendSamples } from './samples.js'

// Not the port of `npm run serve`: the two would also share the browser's saved codes.
const port = process.env.PORT ?? '3001'

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url))
const webRoot = pathTo('dist')

await rm(webRoot, { recursive: true, force: true })
await cp(pathTo('../web/dist'), webRoot, { recursive: true })
for (const script of ['pretendPosition.js', 'places.js']) {
  await cp(pathTo(script), pathTo(`dist/${script}`))
}
const page = await readFile(pathTo('dist/index.html'), 'utf8')
const pretendPosition = '<script type="module" src="/pretendPosition.js"></script>'
await writeFile(pathTo('dist/index.html'), page.replace('<script', `${pretendPosition}<script`))

const photoFile = pathTo('dist/eksempel.jpg')
await writeFile(photoFile, await samplePhoto(PRETEND_POSITION, Date.now()))

// The samples come from this computer's address, and must not use up its allowance.
const settings = parseSettings({ PORT: port, ADDRESS_REPORTS_PER_HOUR: '1000' })
const server = await openServer({ settings, memory: true, webRoot })
const url = await server.listen({ host: settings.host, port: settings.port }).catch(error => {
  console.error(`error: Cannot listen on port ${port} (${error.code}). Set PORT to another.`)
  process.exit(1)
})
await sendSamples(url)

console.log(`The demo is at ${url}, with sample reports and a pretend position in Jutland.`)
console.log(`Nothing is stored. For a green marker, pick this photo: ${photoFile}`)
