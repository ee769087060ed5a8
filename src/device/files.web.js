// The browser's files are blobs in memory, known by their object URLs.
const blobs = new Map()

export function keepBlob(blob) {
  const uri = URL.createObjectURL(blob)
  blobs.set(uri, blob)
  return uri
}

export const blobAt = uri => blobs.get(uri)

export const sizeOf = async uri => blobAt(uri).size

export const readBytes = async uri => new Uint8Array(await blobAt(uri).arrayBuffer())

export async function removeFile(uri) {
  URL.revokeObjectURL(uri)
  blobs.delete(uri)
}

export async function sweepFiles() {
  await Promise.all([...blobs.keys()].map(removeFile))
}

// There is nothing to clear, since a browser obeys the photos' `no-store` header.
export async function clearImageCache() {}
