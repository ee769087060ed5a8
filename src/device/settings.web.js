// The server that serves the page also answers its calls, and its map needs no key.
export const settings = {
  apiUrl: '',
  hasMapKey: true,
  operatorName: import.meta.env.OPERATOR_NAME,
  operatorContact: import.meta.env.OPERATOR_CONTACT
}
