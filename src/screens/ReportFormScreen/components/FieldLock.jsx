import { View } from 'react-native'

import { useStyles } from '../../../styles'

// An edit made while the form is being sent would not be in the report, so none can be made.
export function FieldLock({ isLocked, children }) {
  const styles = useStyles(makeStyles)

  return (
    <View aria-hidden={isLocked} inert={isLocked} style={[styles.root, isLocked && styles.locked]}>
      {children}
    </View>
  )
}

const makeStyles = ({ unit }) => ({
  root: { gap: unit * 2.5 },
  locked: { opacity: 0.5, pointerEvents: 'none' }
})
