import { AppRegistry } from 'react-native'

import 'virtual:fonts.css'
import '../index'

AppRegistry.runApplication('Ulvekort', { rootTag: document.getElementById('root') })
