import { View } from 'react-native'

import { useStyles } from '../styles'

import { AppText } from './AppText'

export function Section({ title, children }) {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.root}>
      <AppText variant="subhead" color="primary" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  )
}

const makeStyles = ({ unit }) => ({ root: { gap: unit } })
