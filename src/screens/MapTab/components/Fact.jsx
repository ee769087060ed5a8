import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon } from '../../../ui'

export function Fact({ icon, color, children }) {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.fact}>
      <Icon name={icon} color={color} size={22} />
      <View style={styles.texts}>{children}</View>
    </View>
  )
}

const makeStyles = ({ unit }) => ({
  fact: { flexDirection: 'row', gap: unit * 2, paddingLeft: unit / 2 },
  texts: { flex: 1 }
})
