export { isUnanswered, parseReport, readAnswer } from './answers'
export { tokenHeader } from './installToken'
export { request } from './request'
