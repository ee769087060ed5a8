import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../../i18n/describe'
import { AppThemeProvider, useStyles } from '../../../styles'
import {
  ActionButton,
  AppModal,
  ChoiceChip,
  Hint,
  Notice,
  PageFooter,
  RoundButton,
  TitleBar
} from '../../../ui'

import { EditorCanvas } from './EditorCanvas'

const TOOLS = ['crop', 'box']

// Crops the photo and draws solid boxes on it.
export function PhotoEditor({ input }) {
  const { t } = useTranslation()
  const { editing, isBusy, failure, cancelEditing, finishEditing } = input
  const [history, setHistory] = useState(editing.history)
  const [tool, setTool] = useState(TOOLS[0])
  const styles = useStyles(makeStyles)

  // Back keeps the edits, since on Android a drag from the screen's edge can be taken for it.
  const handleFinish = () => finishEditing(history)

  const buttons = (
    <View style={styles.row}>
      <View style={styles.half}>
        <ActionButton mode="text" label={t('general.cancel')} onPress={cancelEditing} />
      </View>
      <View style={styles.half}>
        <ActionButton
          mode="main"
          label={t('photo.editor.done')}
          busy={isBusy}
          onPress={handleFinish}
        />
      </View>
    </View>
  )

  return (
    <AppModal aria-label={t('photo.edit')} onRequestClose={handleFinish}>
      {/* Larger text would leave no room for the photo. */}
      <AppThemeProvider maxFontScale={1.3}>
        <View style={styles.root} onAccessibilityEscape={handleFinish}>
          <TitleBar title={t('photo.edit')} />
          <EditorCanvas
            uri={editing.uri}
            aspectRatio={editing.aspectRatio}
            edits={history.at(-1)}
            tool={tool}
            disabled={isBusy}
            onEdit={edits => setHistory([...history, edits])}
          />
          <PageFooter action={buttons}>
            {failure && <Notice tone="warning" text={describeFailure('photo', failure)} />}
            <View style={styles.row}>
              <View role="radiogroup" aria-label={t('photo.editor.tool')} style={styles.tools}>
                {TOOLS.map(name => (
                  <ChoiceChip
                    key={name}
                    label={t(`photo.editor.${name}.name`)}
                    isChosen={name === tool}
                    onPress={() => setTool(name)}
                  />
                ))}
              </View>
              <RoundButton
                repeats
                icon="undo"
                label={t('photo.editor.undo')}
                disabled={isBusy || history.length === 1}
                onPress={() => setHistory(history.slice(0, -1))}
              />
            </View>
            <Hint style={styles.hint}>{t(`photo.editor.${tool}.hint`)}</Hint>
          </PageFooter>
        </View>
      </AppThemeProvider>
    </AppModal>
  )
}

const makeStyles = ({ colors, unit }) => ({
  root: { flex: 1, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: unit },
  half: { flex: 1 },
  tools: { flex: 1, flexDirection: 'row', gap: unit },
  hint: { textAlign: 'center' }
})
