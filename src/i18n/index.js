import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import deletion from './da/deletion.json'
import flags from './da/flags.json'
import form from './da/form.json'
import general from './da/general.json'
import info from './da/info.json'
import map from './da/map.json'
import photo from './da/photo.json'

// Hermes has no Intl.PluralRules. i18next then tells one from all other counts, as Danish does.
i18next.use(initReactI18next).init({
  lng: 'da',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: {
    da: { translation: { ...general, ...map, ...flags, ...form, ...photo, ...info, ...deletion } }
  }
})
