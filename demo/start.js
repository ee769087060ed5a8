import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { build } from 'vite'

import { startServer } from '../test/server/startServer.js'

import { PRETEND_POSITION } from './places.js'
import { samplePhoto } from './samplePhoto.js'
import { sendSamples } from './samples.js'

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url))
const webRoot = pathTo('dist')

const pretendPosition = {
  name: 'pretend-position',
  transformIndexHtml: {
    order: 'pre',
    handler: () => [{ tag: 'script', attrs: { type: 'module', src: '../demo/pretendPosition.js' } }]
  }
}

await build({
  root: pathTo('../web'),
  plugins: [pretendPosition],
  build: { outDir: webRoot, emptyOutDir: true }
})

const photoFile = join(webRoot, 'eksempel.jpg')
await writeFile(photoFile, await samplePhoto(PRETEND_POSITION, Date.now()))

const { url } = await startServer({ webRoot, port: Number(process.env.PORT ?? 3000) })
await sendSamples(url)

console.log(`The demo is at ${url}, with sample reports and a pretend position in Jutland.`)
console.log(`Nothing is stored. For a green marker, pick this photo: ${photoFile}`)
