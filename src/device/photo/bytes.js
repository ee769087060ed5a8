export const textAt = (bytes, at, length = 4) =>
  String.fromCharCode(...bytes.subarray(at, at + length))

// A big-endian number of `size` bytes. What lies past the end of the file is left out.
export const uintAt = (bytes, at, size) =>
  bytes.subarray(at, at + size).reduce((value, byte) => value * 256 + byte, 0)
