export { useMayHaveArrived } from './attempts'
export { useLateReceipts, useLateReceiptSearch } from './lateReceipts'
export { useSend } from './useSend'
