import { rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const HEADROOM_BYTES = 2 ** 20
const DISK_FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC']

// Opening the database takes disk space, and so does deleting a row. This spare file is
// deleted to make room for those when the disk is full.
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
        if (!DISK_FULL_CODES.includes(error.code)) throw error
        rmSync(file, { force: true })
        return write()
      }
    }
  }
}

export const NO_HEADROOM = { keep() {}, releaseIfFull: write => write() }
