import { fdatasyncSync, readSync, writeSync } from 'node:fs'

// The layout is that of https://www.sqlite.org/fileformat2.html#b_tree_pages. A page's first byte
// is its type. Other pages start with a page number, whose first byte is under 2 below 128 GB.
const HEADER_BYTES_BY_TYPE = { 2: 12, 5: 12, 10: 8, 13: 8 }
const CELL_COUNT_AT = 3
const CONTENT_START_AT = 5

const PAGES_PER_READ = 64

// Zeroes the gap between the cell pointers and the cells on each b-tree page of a SQLite file.
// SQLite never reads that gap, and leaves old rows in it when it moves them to another page. Its own
// remedy is VACUUM, which rewrites the whole file while every request waits.
// Nothing else may write to the file meanwhile, and it must have no write-ahead log to apply.
export function zeroUnusedSpace(descriptor, pageSize) {
  const pages = Buffer.alloc(PAGES_PER_READ * pageSize)
  const zeros = Buffer.alloc(pageSize)

  // The first page holds the file's header and the schema, and no rows.
  let position = pageSize
  let length
  while ((length = readSync(descriptor, pages, 0, pages.length, position)) > 0) {
    for (let page = 0; page + pageSize <= length; page += pageSize) {
      const headerBytes = HEADER_BYTES_BY_TYPE[pages[page]]
      if (!headerBytes) continue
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
