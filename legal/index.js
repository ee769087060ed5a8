export { contactOf } from './contact.js'
export { privacyPolicy } from './privacyPolicy.js'
export { termsOfUse } from './termsOfUse.js'
