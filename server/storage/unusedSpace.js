import { fdatasyncSync, readSync, writeSync } from 'node:fs'

// The layout is that of https://www.sqlite.org/fileformat2.html. A b-tree page's first byte is its
// type. Overflow and freelist pages start with a page number, whose first byte is under 2 below 128 GB.
const HEADER_BYTES_BY_TYPE = { 2: 12, 5: 12, 10: 8, 13: 8 }
const CELL_COUNT_AT = 3
const CONTENT_START_AT = 5
const POINTER_MAP_ENTRY_BYTES = 5

const PAGES_PER_READ = 64

function readLayout(descriptor) {
  const header = Buffer.alloc(100)
  readSync(descriptor, header, 0, header.length, 0)
  const pageSize = header.readUInt16BE(16) === 1 ? 65_536 : header.readUInt16BE(16)
  const usableSize = pageSize - header[20]
  const hasAutoVacuum = header.readUInt32BE(52) !== 0
  const pagesPerPointerMap = Math.floor(usableSize / POINTER_MAP_ENTRY_BYTES) + 1

  return {
    pageSize,
    // A database tool can turn auto_vacuum on. Its pointer maps can look like b-tree pages.
    isPointerMap: position => hasAutoVacuum && (position / pageSize - 1) % pagesPerPointerMap === 0
  }
}

// Zeroes the gap between the cell pointers and the cells on each b-tree page of a SQLite file.
// SQLite never reads that gap, and leaves old rows in it when it moves them to another page. Its own
// remedy is VACUUM, which rewrites the whole file while every request waits.
// Nothing else may write to the file meanwhile, and it must have no write-ahead log to apply.
export function zeroUnusedSpace(descriptor) {
  const { pageSize, isPointerMap } = readLayout(descriptor)
  const pages = Buffer.alloc(PAGES_PER_READ * pageSize)
  const zeros = Buffer.alloc(pageSize)

  // The first page holds the file's header and the schema, and no rows.
  let position = pageSize
  let length
  while ((length = readSync(descriptor, pages, 0, pages.length, position)) > 0) {
    for (let page = 0; page + pageSize <= length; page += pageSize) {
      const headerBytes = HEADER_BYTES_BY_TYPE[pages[page]]
      if (!headerBytes || isPointerMap(position + page)) continue
      const start = headerBytes + 2 * pages.readUInt16BE(page + CELL_COUNT_AT)
      const end = pages.readUInt16BE(page + CONTENT_START_AT)
      if (start >= end || end > pageSize) continue
      if (pages.compare(zeros, start, end, page + start, page + end) === 0) continue
      writeSync(descriptor, zeros, start, end - start, position + page + start)
    }
    position += length
  }
  fdatasyncSync(descriptor)
}
