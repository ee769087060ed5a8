import { useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { DEFAULT_FILTER, FILTER_TYPES } from '../../../../rules/filters'
import { useStyles } from '../../../styles'
import { AppText, Icon, RadioRow } from '../../../ui'

import { Sheet } from './Sheet'

// A chip that names the chosen type and opens the choices. It is filled while it leaves reports out.
export function TypeMenu({ type, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const styles = useStyles(makeStyles)

  const isNarrowed = type !== DEFAULT_FILTER.type
  const color = isNarrowed ? 'onPrimary' : 'onSurface'
  const name = t(`map.types.${type}.name`)

  const handleChoose = chosen => {
    setIsOpen(false)
    onChange(chosen)
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('map.chosenType', { name })}
        style={styles.target}
        onPress={() => setIsOpen(true)}
      >
        {({ pressed }) => (
          <View style={[styles.chip, isNarrowed && styles.narrowed, pressed && styles.pressed]}>
            <AppText variant="control" color={color}>
              {name}
            </AppText>
            <Icon name="menu-down" color={color} size={22} />
          </View>
        )}
      </Pressable>
      {isOpen && (
        <Sheet title={t('map.type')} hasBackdrop onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.choices}>
            <View role="radiogroup" aria-label={t('map.type')}>
              {FILTER_TYPES.map(choice => (
                <RadioRow
                  key={choice}
                  title={t(`map.types.${choice}.name`)}
                  description={t(`map.types.${choice}.description`)}
                  isChosen={choice === type}
                  onPress={() => handleChoose(choice)}
                />
              ))}
            </View>
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}

const makeStyles = ({ colors, type, unit, target, radius }) => ({
  // Wide enough for the longest name, so that a choice does not move the periods.
  target: {
    flexGrow: 1,
    flexBasis: type.control.fontSize * 8.3,
    minHeight: target,
    justifyContent: 'center'
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: unit * 1.25,
    paddingRight: unit / 4,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline
  },
  narrowed: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: 0.7 },
  choices: { paddingHorizontal: unit * 2, paddingBottom: unit * 2 }
})
