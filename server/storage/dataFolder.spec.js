import { readdirSync } from 'node:fs'

import { tempFolder } from '../../test/server/fixtures.js'
import { headroomIn } from './dataFolder.js'

function aDiskFullOf(code) {
  const folder = tempFolder()
  const headroom = headroomIn(folder)
  headroom.keep()
  function write() {
    if (readdirSync(folder).length > 0) throw Object.assign(new Error(code), { code })
    return 'written'
  }
  return { folder, headroom, write }
}

it.each(['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE'])(
  'gives up its room at %s, and takes it again',
  code => {
    const { folder, headroom, write } = aDiskFullOf(code)
    expect(headroom.releaseIfFull(write)).toBe('written')
    headroom.keep()
    expect(readdirSync(folder)).toEqual(['headroom'])
  }
)

it('keeps its room when a write fails for another reason', () => {
  const { folder, headroom, write } = aDiskFullOf('SQLITE_BUSY')
  expect(() => headroom.releaseIfFull(write)).toThrow('SQLITE_BUSY')
  expect(readdirSync(folder)).toEqual(['headroom'])
})
