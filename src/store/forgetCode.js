import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useDispatch } from 'react-redux'

import { clearImageCache } from '../device/files'
import { rethrowAs } from '../tools/errors'

import { removeAttemptsOf } from './attempts'
import { removeCode } from './codes'
import { dropDraft } from './drafts'
import { forgetEdit } from './reports'
import { codeForgotten, saveState } from './sliceTools'

// A mutation that takes a saved code off the phone, with every sign that its report was sent from
// here. The report stays on the map. The code goes last, so that a failure can be tried again.
export function useForgetCode(onForgotten) {
  const client = useQueryClient()
  const dispatch = useDispatch()

  return useMutation({
    mutationFn: async ({ code, sendKey, reportId }) => {
      // These are left if the app was closed just after saving the code, and would bring it back.
      await removeAttemptsOf(sendKey).catch(rethrowAs('storage'))
      await Promise.all([dispatch(dropDraft(sendKey)), clearImageCache()])

      const { listedIds } = await forgetEdit(client, reportId)
      dispatch(codeForgotten({ code, listedIds }))
      await dispatch(saveState)
      await removeCode(client, code)
    },
    onSuccess: onForgotten
  })
}
