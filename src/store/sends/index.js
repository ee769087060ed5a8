export { useLateReceipts, useLateReceiptSearch } from './lateReceipts'
export { useSend } from './useSend'
