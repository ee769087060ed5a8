import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { GRID_METRES } from '../../../rules/blur'
import { isInDenmark } from '../../../rules/geography'
import { useStyles } from '../../styles'
import { ActionButton, Hint, PageFooter, TitleBar } from '../../ui'
import { PlacePicker } from '../components/PlacePicker'

const START_ZOOM = 11
// Further out, the crosshair itself covers several kilometres. Just under 10, since a phone's zoom
// is never quite whole.
const MIN_ZOOM = 9.9

// Returns to the form with `chosenPlace`.
export function PlacePickerScreen({ navigation, route }) {
  const { startPlace } = route.params
  const { t } = useTranslation()
  const [view, setView] = useState(null)
  // The map tells where it is only once it has stopped.
  const [isMoving, setIsMoving] = useState(false)
  const styles = useStyles(makeStyles)

  const problem = findProblem(view)

  const handleChange = newView => {
    setView(newView)
    setIsMoving(false)
  }

  const handleChoose = () =>
    navigation.popTo(
      'ReportForm',
      { chosenPlace: { lat: view.lat, lng: view.lng } },
      { merge: true }
    )

  const button = (
    <ActionButton
      mode="main"
      icon="map-marker-check-outline"
      label={t('placePicker.confirm')}
      disabled={isMoving || problem !== null}
      onPress={handleChoose}
    />
  )

  return (
    <View style={styles.root}>
      <TitleBar title={t('placePicker.title')} onBack={navigation.goBack} />
      <View style={styles.map}>
        <PlacePicker
          startView={
            startPlace ? { lat: startPlace.lat, lng: startPlace.lng, zoom: START_ZOOM } : undefined
          }
          onMoveStart={() => setIsMoving(true)}
          onChange={handleChange}
        />
      </View>
      <PageFooter action={button}>
        {/* Always two lines tall, or the map would shift under the crosshair as the text changes. */}
        <Hint aria-live="polite" style={styles.hint}>
          {t(`placePicker.${problem ?? 'ready'}`, { grid: GRID_METRES })}
        </Hint>
      </PageFooter>
    </View>
  )
}

function findProblem(view) {
  if (!view || view.zoom < MIN_ZOOM) return 'zoomIn'
  return isInDenmark(view) ? null : 'outside'
}

const makeStyles = ({ colors, fontScale }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1, backgroundColor: colors.sea },
  hint: { minHeight: 38 * Math.min(fontScale, 1.3), textAlign: 'center' }
})
