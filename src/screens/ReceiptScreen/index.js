export { ReceiptScreen } from './ReceiptScreen'
