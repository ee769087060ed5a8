import { useEffect, useEffectEvent } from 'react'

import { useNavigation, useRoute } from '@react-navigation/native'

import { isPlacedByHand } from '../../store/draft'

import { photoPlaceOf } from './doubts'

// Returns a function that opens the place picker. `onChosen` gets the place that it comes back with.
export function useMapChoice(form, onChosen) {
  const navigation = useNavigation()
  const { chosenPlace } = useRoute().params

  const handleChosen = useEffectEvent(onChosen)
  useEffect(() => {
    if (chosenPlace) handleChosen(chosenPlace)
  }, [chosenPlace])

  // The picker never starts at the fix, where one careless tap would publish the person's home.
  const startPlace = isPlacedByHand(form) ? form.place : photoPlaceOf(form)
  return () => navigation.navigate('PlacePicker', { startPlace })
}
