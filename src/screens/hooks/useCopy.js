import { useEffect } from 'react'

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { SECOND } from '../../../rules/time'
import { copyText } from '../../device/clipboard'
import { useAnnouncement } from '../../ui'

const CONFIRMATION_MS = 4 * SECOND

// `outcome` says for a few seconds whether the code was copied. A browser may refuse.
export function useCopy(code) {
  const { t } = useTranslation()
  const { mutate, reset, isSuccess, isError } = useMutation({ mutationFn: copyText })

  const outcome = isSuccess || isError ? t(isSuccess ? 'code.copied' : 'code.copyFailed') : null
  useAnnouncement(outcome)

  useEffect(() => {
    if (!outcome) return
    const timer = setTimeout(reset, CONFIRMATION_MS)
    return () => clearTimeout(timer)
  }, [outcome, reset])

  return { outcome, icon: isSuccess ? 'check' : 'content-copy', handleCopy: () => mutate(code) }
}
