import { RoundButton } from '../../../ui'

import { memoButton } from './memoButton'

export const MapButton = memoButton(RoundButton)
