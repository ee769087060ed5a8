import { useEffect } from 'react'

import { useNavigation, useRoute } from '@react-navigation/native'

import { isPlacedByHand } from '../../store/draft'

import { photoPlaceOf } from './doubts'
import { withMapOpened, withPlace } from './formUpdates'

// Returns a function that opens the place picker. The place that it comes back with goes in the form.
export function useMapChoice(form, setForm) {
  const navigation = useNavigation()
  const { chosenPlace } = useRoute().params

  useEffect(() => {
    if (chosenPlace) setForm(current => withPlace(current, 'map', chosenPlace))
  }, [chosenPlace, setForm])

  // The picker never starts at the fix, where one careless tap would publish the person's home.
  const startPlace = isPlacedByHand(form) ? form.place : photoPlaceOf(form)
  return () => {
    setForm(withMapOpened)
    navigation.navigate('PlacePicker', { startPlace })
  }
}
