// The server that serves the page also answers its calls, and its map needs no key.
export const settings = {
  apiUrl: '',
  hasMapKey: true,
  operator: { name: import.meta.env.OPERATOR_NAME, contact: import.meta.env.OPERATOR_CONTACT }
}
