// Returns null for what is not JSON, such as a web page or a damaged record.
export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
