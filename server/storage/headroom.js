import { rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const HEADROOM_BYTES = 2 ** 20
const OUT_OF_ROOM = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE']

// Opening the database takes disk space, and so does deleting a row. The reserve keeps reports
// from using that up; this spare file is for when something else has filled the disk.
export function headroomIn(folder) {
  const file = join(folder, 'headroom')
  return {
    keep() {
      if (statSync(file, { throwIfNoEntry: false })?.size === HEADROOM_BYTES) return
      writeFileSync(file, Buffer.alloc(HEADROOM_BYTES))
    },

    releaseIfFull(write) {
      try {
        return write()
      } catch (error) {
        if (!OUT_OF_ROOM.includes(error.code)) throw error
        rmSync(file, { force: true })
        return write()
      }
    }
  }
}

export const NO_HEADROOM = { keep() {}, releaseIfFull: write => write() }
