import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { placeName } from '../../../../rules/placeName'
import { useNow } from '../../../store/clock'
import { isPlacedByHand } from '../../../store/drafts'
import { useStyles } from '../../../styles'
import { formatAge } from '../../../tools/dates'
import { formatDistance } from '../../../tools/numbers'
import { timeOfStamp } from '../../../tools/serverClock'
import {
  ActionButton,
  AppText,
  Hint,
  Icon,
  ListRow,
  Notice,
  Section,
  Spinner,
  Touchable,
  useAnnouncement
} from '../../../ui'
import { LocationNotice, LocationSettingsButton } from '../../components/LocationNotice'
import { photoPlaceOf } from '../formUpdates'

// Past this, the marker may land some grid cells away from where the person stands.
const COARSE_METRES = 1000

// Two choices, and once one is made, its answer. The answer stands until a new one replaces it.
export function PlaceField({ form, locating, isChoosing, onToggle, onElsewhere }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { place } = form
  const { access, problem, isFindingHere } = locating
  const lacksFix = isPlacedByHand(form) && !locating.fix
  const isApproximate = access === 'approximate'

  return (
    <Section title={t('form.place.title')}>
      {place && <PlaceRow place={place} isOpen={isChoosing} onPress={onToggle} />}
      {isChoosing && (
        <View style={styles.choices}>
          <Choice
            icon="crosshairs-gps"
            title={t('form.place.here')}
            description={t(isFindingHere ? 'form.fix.taking' : 'form.fix.take')}
            busy={isFindingHere}
            onPress={locating.findHere}
          />
          <Choice
            icon="map-search-outline"
            title={t('form.place.elsewhere')}
            description={t(photoPlaceOf(form.photo) ? 'form.place.offer' : 'form.place.choose')}
            onPress={onElsewhere}
          />
        </View>
      )}
      <LocationNotice />
      {problem && (isChoosing || lacksFix) && (
        <Notice
          tone="warning"
          title={t(`form.fix.${problem}`)}
          text={t(`form.fix.${problem}Note`)}
        />
      )}
      {lacksFix && !isChoosing && (problem || access === 'off') && (
        <ActionButton label={t('form.fix.take')} onPress={locating.retry} />
      )}
      {place?.source === 'fix' && (isApproximate || place.accuracy > COARSE_METRES) && (
        <Notice
          tone="warning"
          title={t('form.fix.coarse')}
          text={t(isApproximate ? 'form.fix.approximateNote' : 'form.fix.coarseNote')}
        >
          {isApproximate && <LocationSettingsButton access={access} />}
        </Notice>
      )}
    </Section>
  )
}

// No coordinates: a screenshot of the form would give the place away.
function PlaceRow({ place, isOpen, onPress }) {
  const { t } = useTranslation()
  const now = useNow()

  const name = placeName(place)
  const source =
    place.source === 'fix'
      ? t('form.place.fix', {
          accuracy: formatDistance(place.accuracy),
          age: formatAge(timeOfStamp(place.takenAt), now)
        })
      : t(`form.place.sources.${place.source}`)
  useAnnouncement(name)

  return (
    <ListRow
      icon="map-marker-outline"
      trailingIcon={isOpen ? 'chevron-up' : 'pencil-outline'}
      title={name}
      description={source}
      aria-label={t('form.place.change', { name, source })}
      aria-expanded={isOpen}
      onPress={onPress}
    />
  )
}

function Choice({ icon, title, description, busy, onPress }) {
  const styles = useStyles(makeStyles)

  return (
    <Touchable
      borderless
      role="button"
      aria-label={`${title}. ${description}`}
      aria-busy={busy}
      style={styles.choice}
      onPress={onPress}
    >
      <View style={styles.choiceContent}>
        <View style={styles.choiceIcon}>
          {busy ? <Spinner color="primary" /> : <Icon name={icon} color="primary" size={32} />}
        </View>
        <AppText variant="strong" color="onPrimaryContainer" style={styles.centred}>
          {title}
        </AppText>
        <Hint color="onPrimaryContainer" style={styles.centred}>
          {description}
        </Hint>
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, unit, radius, fontScale }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: unit },
  choice: {
    flexGrow: 1,
    flexBasis: 136 * fontScale,
    maxWidth: '100%',
    borderRadius: radius * 1.5,
    backgroundColor: colors.primaryContainer
  },
  choiceContent: { alignItems: 'center', paddingVertical: unit * 2, paddingHorizontal: unit / 2 },
  choiceIcon: { height: 32, justifyContent: 'center', marginBottom: unit },
  centred: { textAlign: 'center' }
})
