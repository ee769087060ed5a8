import { spawn, spawnSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { createInterface } from 'node:readline'

import { expect, test } from './support/fixtures.js'

test('the demo has its examples, and a green marker for someone with no position', async ({
  install
}) => {
  const demo = spawn(process.execPath, ['demo/start.js'], { env: { ...process.env, PORT: '0' } })
  try {
    const lines = createInterface(demo.stdout)[Symbol.asyncIterator]()
    const [url] = (await lines.next()).value.match(/http:[^,]+/)
    const [, photoFile] = (await lines.next()).value.match(/photo: (.+)/)

    const phone = await install({ url, position: null })
    await phone.choose('30 dage')
    await expect(phone.text('36 rapporter de seneste 30 dage')).toBeVisible()
    await phone.report({ photo: await readFile(photoFile) })
    await expect(phone.text('Din markør: Verificeret')).toBeVisible()

    const env = { ...process.env, PORT: new URL(url).port }
    const second = spawnSync(process.execPath, ['demo/start.js'], { env, encoding: 'utf8' })
    expect(second.stderr).toMatch(/^error: Cannot listen on port \d+ \(EADDRINUSE\)\..*\n$/)
  } finally {
    demo.kill()
  }
})
