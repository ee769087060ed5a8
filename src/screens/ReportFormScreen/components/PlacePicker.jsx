import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { GRID_METRES, roundWithinDenmark } from '../../../../rules/blur'
import { isInDenmark, metresBetween } from '../../../../rules/geography'
import { placeName } from '../../../../rules/placeName'
import { MapCanvas } from '../../../device/map'
import { settings } from '../../../device/settings'
import { isPlacedByHand } from '../../../store/drafts'
import { CREDITS_HEIGHT, useStyles } from '../../../styles'
import { ActionButton, Hint, Icon, PageFooter, TitleBar, useAnnouncement } from '../../../ui'
import { ZoomButtons } from '../../components/MapButtons'
import { MapFrame, NoMapKeyNotice } from '../../components/MapFrame'
import { useMapCamera } from '../../hooks/useMapCamera'
import { photoPlaceOf } from '../formUpdates'

const START_ZOOM = 11
// Further out, the crosshair itself covers several kilometres. Just under 10, since a phone's zoom
// is never quite whole.
const MIN_ZOOM = 9.9
const MIN_MOVE_METRES = 50

// A map under a fixed crosshair. It starts at the place that the form or its photo has, or else at
// the person, whose `fix` may come later.
export function PlacePicker({ form, fix, onChoose, onBack }) {
  const { t } = useTranslation()
  const [view, setView] = useState(null)
  // The map tells where it is only once it has stopped.
  const [isMoving, setIsMoving] = useState(false)
  const styles = useStyles(makeStyles)
  useAnnouncement(t('placePicker.title'))

  const knownPlace = isPlacedByHand(form) ? form.place : photoPlaceOf(form.photo)
  const person = form.place ?? fix
  // Google learns what the map shows, so the map is never given the exact position.
  const start = knownPlace ?? (person && roundWithinDenmark(person))
  const problem = findProblem(view, knownPlace ? null : start)

  const handleSettle = newView => {
    setView(newView)
    setIsMoving(false)
  }

  const button = (
    <ActionButton
      mode="main"
      icon="map-marker-check-outline"
      label={t('placePicker.confirm')}
      disabled={isMoving || problem !== null}
      onPress={() => onChoose(view)}
    />
  )

  return (
    <View style={styles.root}>
      <TitleBar
        title={t('placePicker.title')}
        subtitle={t('placePicker.subtitle')}
        onBack={onBack}
      />
      {settings.hasMapKey ? (
        <MapFrame>
          {size => (
            <CrosshairMap
              size={size}
              start={start}
              onMoveStart={() => setIsMoving(true)}
              onSettle={handleSettle}
            />
          )}
        </MapFrame>
      ) : (
        <View style={styles.notice}>
          <NoMapKeyNotice />
        </View>
      )}
      <PageFooter action={button}>
        {/* Always two lines tall, or the map would shift under the crosshair as the text changes. */}
        <Hint aria-live="polite" style={styles.hint}>
          {problem
            ? t(`placePicker.${problem}`)
            : t('placePicker.ready', { name: placeName(view), grid: GRID_METRES })}
        </Hint>
      </PageFooter>
    </View>
  )
}

// The map must be moved off the person, or one careless tap would publish their home.
function findProblem(view, person) {
  if (!view || view.zoom < MIN_ZOOM) return 'zoomIn'
  if (person && metresBetween(view, person) < MIN_MOVE_METRES) return 'move'
  return isInDenmark(view) ? null : 'outside'
}

function CrosshairMap({ size, start, onMoveStart, onSettle }) {
  const startView = start && { lat: start.lat, lng: start.lng, zoom: START_ZOOM }
  const mapCamera = useMapCamera({ size, startView })
  const styles = useStyles(makeStyles)

  const { view, camera, isOverview, moveTo, handleViewChange } = mapCamera
  const reportView = useEffectEvent(onSettle)
  useEffect(() => void reportView(view), [view])

  // A late fix does not take the map from someone who has begun to look for the place.
  const hasStart = Boolean(start)
  const goToStart = useEffectEvent(() => isOverview && moveTo(startView, { isAnimated: false }))
  useEffect(() => {
    if (hasStart) goToStart()
  }, [hasStart])

  return (
    <>
      <MapCanvas
        view={view}
        camera={camera}
        width={size.width}
        onMoveStart={onMoveStart}
        onViewChange={handleViewChange}
      />
      <View testID="crosshair" style={styles.crosshair}>
        <Icon name="crosshairs" color="primary" size={56} />
        <View style={styles.dot} />
      </View>
      <ZoomButtons mapCamera={mapCamera} style={styles.buttons} />
    </>
  )
}

const makeStyles = ({ colors, unit, insets, fontScale }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  notice: { flex: 1, padding: unit },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none'
  },
  dot: {
    position: 'absolute',
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primary
  },
  buttons: { position: 'absolute', right: insets.right + unit, bottom: CREDITS_HEIGHT },
  hint: { minHeight: 38 * Math.min(fontScale, 1.3), textAlign: 'center' }
})
