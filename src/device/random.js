export { fromByteArray as toBase64 } from 'react-native-quick-base64'
export { randomBytes } from 'react-native-quick-crypto'
