import { useTranslation } from 'react-i18next'

import { openLocationSettings } from '../../device/location'
import { isRefused, useLocationAccess } from '../../store/location'
import { ActionButton, Notice } from '../../ui'

// Says why no position can be had, if so, and how to change that.
export function LocationNotice() {
  const { t } = useTranslation()
  const { access, askForAccess } = useLocationAccess()

  if (!isRefused(access) && access !== 'off') return null

  const sentences = [t('location.why')]
  if (isRefused(access)) sentences.push(t('location.refusedNote'))
  if (!openLocationSettings) sentences.push(t('location.inBrowser'))
  // iOS reports location being off as a refusal.
  else if (access === 'blocked') sentences.push(t('location.checkServices'))

  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t(access === 'off' ? 'location.off' : 'location.refused')}
      text={sentences.join(' ')}
    >
      {access === 'denied' && <ActionButton label={t('location.ask')} onPress={askForAccess} />}
      <LocationSettingsButton access={access} />
    </Notice>
  )
}

export function LocationSettingsButton({ access }) {
  const { t } = useTranslation()

  if (!openLocationSettings) return null

  return (
    <ActionButton
      icon="cog-outline"
      label={t('location.settings')}
      onPress={() => openLocationSettings(access)}
    />
  )
}
