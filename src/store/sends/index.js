export { useLateReceipts, useLateReceiptSearch } from './lateReceipts'
export { mayHaveArrived } from './pendingSends'
export { useSend } from './useSend'
