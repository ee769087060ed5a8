import { useEffect, useId, useRef, useState } from 'react'

import {
  asOriginal,
  createPhoto,
  dataUriOf,
  discardPhoto,
  pickOriginal
} from '../../../device/photo'
import { NO_EDITS } from '../../../device/photo/geometry'
import { useSingleFlightMutation } from '../../../store/useSingleFlightMutation'

// Picks, edits and removes the form's photo. `onChange` gets the new photo, or null. The original
// is held in this hook's state and nowhere else, so it goes when the form does.
export function usePhotoInput(photo, onChange) {
  const [source, setSource] = useState(null)
  const [isEditing, setIsEditing] = useState(false)
  const task = useSingleFlightMutation({ mutationKey: [useId()], mutationFn: work => work() })

  // Null once the form has closed.
  const listener = useRef(null)
  useEffect(() => {
    listener.current = onChange
    return () => (listener.current = null)
  })

  function deliver(nextPhoto, nextSource) {
    if (!listener.current) return discardPhoto(nextPhoto)
    setSource({ ...nextSource, photoId: nextPhoto.id })
    listener.current(nextPhoto)
  }

  async function pick() {
    const original = await pickOriginal()
    if (!original) return
    const picked = await createPhoto(original)
    await deliver(picked, await sourceOf(picked, original))
  }

  async function openEditor() {
    if (source?.photoId !== photo.id) setSource(await sourceOf(photo, await asOriginal(photo)))
    setIsEditing(true)
  }

  async function finishEditing(history) {
    if (history.at(-1) !== source.history.at(-1)) {
      const edited = await createPhoto({ ...source.original, exif: photo.exif }, history.at(-1))
      await deliver(edited, { ...source, history })
    }
    setIsEditing(false)
  }

  return {
    isBusy: task.isPending,
    failure: task.error,
    // Whether the photo was picked or edited in this form, and did not come with a draft.
    isFresh: source !== null,
    // What the editor works on, while it is open.
    editing: isEditing ? source : null,
    pick: () => task.mutate(pick),
    openEditor: () => task.mutate(openEditor),
    finishEditing: history => task.mutate(() => finishEditing(history)),
    cancelEditing: () => task.mutate(() => setIsEditing(false)),
    remove: () =>
      task.mutate(() => {
        setSource(null)
        onChange(null)
      })
  }
}

// Every edit starts again from the `original`. The editor shows `uri`, the photo as it was before
// any edit, and `history` holds the edits after each step.
const sourceOf = async (photo, original) => ({
  photoId: photo.id,
  original,
  uri: await dataUriOf(photo),
  aspectRatio: photo.width / photo.height,
  history: [NO_EDITS]
})
