import path from 'node:path'

import { ROOT, run } from './project.js'

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}[process.platform]

export function compileToBytecode(file) {
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC)
  return run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file])
}
