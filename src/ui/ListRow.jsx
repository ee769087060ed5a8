import { View } from 'react-native'

import { useStyles } from '../styles'

import { AppText } from './AppText'
import { Touchable } from './DoubleTapGuard'
import { Hint } from './Hint'
import { Icon } from './Icon'

// `leading` takes the icon's place. `children` go at the end, or below where the line is too short.
export function ListRow({
  icon,
  leading,
  title,
  description,
  trailingIcon = 'chevron-right',
  children,
  ...pressProps
}) {
  const styles = useStyles(makeStyles)

  const row = (
    <View style={styles.root}>
      {leading ?? (icon && <Icon name={icon} />)}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          {description && <Hint selectable={!pressProps.onPress}>{description}</Hint>}
        </View>
        {children}
      </View>
      {pressProps.onPress && trailingIcon && <Icon name={trailingIcon} />}
    </View>
  )

  if (!pressProps.onPress) return row

  return (
    <Touchable role="button" style={styles.pressable} {...pressProps}>
      {row}
    </Touchable>
  )
}

const makeStyles = ({ unit, fontScale }) => ({
  // The ripple runs to the edges of the page.
  pressable: { marginHorizontal: -unit * 2, paddingHorizontal: unit * 2 },
  root: { minHeight: unit * 7, flexDirection: 'row', alignItems: 'center', gap: unit * 2 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * fontScale, paddingVertical: unit / 2 }
})
