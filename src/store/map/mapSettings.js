import { useCallback } from 'react'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery, useQueryClient } from '@tanstack/react-query'

import { DEFAULT_FILTER, FILTER_DAYS, FILTER_TYPES } from '../../../rules/filters'
import { parseJson } from '../../tools/json'
import { logError } from '../../tools/logger'
import { storageKey } from '../recordStore'

const KEY = storageKey('mapSettings')

// A view may be centred on someone's home, so it is stored on a grid of about 6 km. At this zoom
// a screen still holds the place that was looked at.
const MAX_STORED_ZOOM = 11
const coarsen = ({ lat, lng, zoom }) => ({
  lat: Math.round(lat * 20) / 20,
  lng: Math.round(lng * 10) / 10,
  zoom: Math.min(Math.round(zoom * 10) / 10, MAX_STORED_ZOOM)
})

// Whatever is missing or damaged gets its default. A null `view` is all of Denmark.
async function loadSettings() {
  const stored = parseJson(await AsyncStorage.getItem(KEY).catch(logError))
  const { filter, view, showsTerritories, showsLegend } = stored ?? {}
  const isFilter = FILTER_DAYS.includes(filter?.days) && FILTER_TYPES.includes(filter.type)
  return {
    filter: isFilter ? filter : DEFAULT_FILTER,
    view: [view?.lat, view?.lng, view?.zoom].every(Number.isFinite) ? view : null,
    showsTerritories: showsTerritories === true,
    showsLegend: showsLegend === true
  }
}

const saveSettings = ({ view, ...others }) =>
  AsyncStorage.setItem(KEY, JSON.stringify({ ...others, view: view && coarsen(view) }))

export const MAP_SETTINGS_QUERY = {
  queryKey: ['mapSettings'],
  queryFn: loadSettings,
  staleTime: Infinity
}

// Returns `[settings, update]`, for a component that renders after MAP_SETTINGS_QUERY has loaded.
export function useMapSettings() {
  const client = useQueryClient()
  const { data } = useQuery(MAP_SETTINGS_QUERY)

  const update = useCallback(
    changes => {
      const { queryKey } = MAP_SETTINGS_QUERY
      const before = client.getQueryData(queryKey)
      // The client returns the same object if nothing has changed.
      const after = client.setQueryData(queryKey, { ...before, ...changes })
      if (after !== before) saveSettings(after).catch(logError)
    },
    [client]
  )

  return [data, update]
}
