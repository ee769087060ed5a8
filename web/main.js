import { AppRegistry } from 'react-native'

import '../index'

AppRegistry.runApplication('Ulvekort', { rootTag: document.getElementById('root') })
