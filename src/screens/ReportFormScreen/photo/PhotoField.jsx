import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { photoUri } from '../../../device/photo'
import { describeFailure } from '../../../i18n/describe'
import { useStyles } from '../../../styles'
import {
  ActionButton,
  AppText,
  Icon,
  ListRow,
  Notice,
  ScrollIntoView,
  Spinner,
  Touchable
} from '../../../ui'
import { PhotoViewer } from '../../components/PhotoViewer'

import { PhotoEditor } from './PhotoEditor'
import { WholePhoto } from './WholePhoto'

// `input` comes from usePhotoInput. The `children` go below a photo's buttons.
export function PhotoField({ isRequired, photo, input, children }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.stack}>
      {photo ? (
        <PickedPhoto photo={photo} input={input}>
          {children}
        </PickedPhoto>
      ) : (
        <ListRow
          icon="image-outline"
          leading={input.isBusy ? <Spinner color="primary" /> : null}
          title={t('photo.pick')}
          description={t(isRequired ? 'photo.required' : 'photo.optional')}
          aria-busy={input.isBusy}
          onPress={input.pick}
        />
      )}
      {input.failure && !input.editing && (
        <ScrollIntoView>
          <Notice tone="warning" text={describeFailure('photo', input.failure)} />
        </ScrollIntoView>
      )}
      {input.editing && <PhotoEditor input={input} />}
    </View>
  )
}

function PickedPhoto({ photo, input, children }) {
  const { t } = useTranslation()
  const [isEnlarged, setIsEnlarged] = useState(false)
  const styles = useStyles(makeStyles)

  return (
    <>
      <ScrollIntoView key={photo.id} disabled={!input.isFresh}>
        <View style={styles.stack}>
          <Touchable
            role="button"
            aria-label={t('photo.enlarge')}
            onPress={() => setIsEnlarged(true)}
          >
            <WholePhoto photo={photo} />
          </Touchable>
          <View style={styles.warning}>
            <Icon name="eye-outline" size={20} />
            <AppText variant="small" style={styles.warningText}>
              {t('photo.warning')}
            </AppText>
          </View>
          <ActionButton icon="crop" label={t('photo.edit')} onPress={input.openEditor} />
          <View style={styles.buttons}>
            <ActionButton
              mode="text"
              icon="image-outline"
              label={t('photo.replace')}
              busy={input.isBusy}
              onPress={input.pick}
            />
            <ActionButton
              mode="text"
              icon="close"
              label={t('photo.remove')}
              onPress={input.remove}
            />
          </View>
          {children}
        </View>
      </ScrollIntoView>
      {isEnlarged && <PhotoViewer uri={photoUri(photo)} onClose={() => setIsEnlarged(false)} />}
    </>
  )
}

const makeStyles = ({ unit }) => ({
  stack: { gap: unit },
  warning: { flexDirection: 'row', alignItems: 'center', gap: unit },
  warningText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' }
})
