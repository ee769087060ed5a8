import { useEffect, useState } from 'react'

import Clipboard from '@react-native-clipboard/clipboard'
import { useTranslation } from 'react-i18next'

import { useAnnouncement } from '../../ui'

const CONFIRMATION_MS = 4000

export function useCopy(code) {
  const { t } = useTranslation()
  const [isCopied, setIsCopied] = useState(false)
  useAnnouncement(isCopied ? t('code.copied') : null)

  useEffect(() => {
    if (!isCopied) return
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS)
    return () => clearTimeout(timer)
  }, [isCopied])

  const handleCopy = () => {
    Clipboard.setString(code)
    setIsCopied(true)
  }

  return { isCopied, handleCopy }
}
