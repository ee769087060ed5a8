import { AccessibilityInfo, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { WOLF_COUNT } from '../../../../rules/limits'
import { useStyles } from '../../../styles'
import { AppText, RoundButton, Section } from '../../../ui'

export function CountField({ kind, count, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const handleStep = newCount => {
    onChange(newCount)
    AccessibilityInfo.announceForAccessibility(t(`wolves.${kind}`, { count: newCount }))
  }

  return (
    <Section title={t(`form.count.${kind}`)}>
      <View style={styles.stepper}>
        <RoundButton
          raised
          repeats
          icon="minus"
          label={t('form.count.fewer')}
          disabled={count <= WOLF_COUNT.min}
          onPress={() => handleStep(count - 1)}
        />
        <AppText variant="figure" testID="wolf-count" style={styles.count}>
          {count}
        </AppText>
        <RoundButton
          raised
          repeats
          icon="plus"
          label={t('form.count.more')}
          disabled={count >= WOLF_COUNT.max}
          onPress={() => handleStep(count + 1)}
        />
      </View>
    </Section>
  )
}

const makeStyles = ({ unit }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: unit * 10, textAlign: 'center' }
})
