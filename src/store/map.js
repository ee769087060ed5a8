import { useCallback } from 'react'

import { createSlice, lruMemoize } from '@reduxjs/toolkit'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { DEFAULT_FILTER, FILTER_DAYS, FILTER_TYPES, passesFilter } from '../../rules/filters'

import { useNow } from './clock'
import { useReportList } from './reports'
import { codeForgotten, intactFields } from './sliceTools'

// A null `view` is all of Denmark.
const START = { filter: DEFAULT_FILTER, view: null }

const slice = createSlice({
  name: 'mapSettings',
  initialState: { ...START, showsTerritories: false, hasUsedNearMe: false },
  reducers: {
    changed(state, { payload }) {
      for (const [name, value] of Object.entries(payload)) {
        if (!shallowEqual(state[name], value)) state[name] = value
      }
    }
  },
  // The person may have moved or widened the map to look at the report.
  extraReducers: builder => builder.addCase(codeForgotten, state => ({ ...state, ...START }))
})

// A view may be centred on someone's home, so it is stored on a grid of about 6 km. At this zoom
// a screen still holds the place that was looked at.
const MAX_STORED_ZOOM = 11
const coarsen = ({ lat, lng, zoom }) => ({
  lat: Math.round(lat * 20) / 20,
  lng: Math.round(lng * 10) / 10,
  zoom: Math.min(Math.round(zoom * 10) / 10, MAX_STORED_ZOOM)
})

const isBoolean = value => typeof value === 'boolean'

export const mapSettingsPart = {
  slice,
  toStored: settings => ({ ...settings, view: settings.view && coarsen(settings.view) }),
  fromStored: intactFields({
    filter: filter => FILTER_DAYS.includes(filter?.days) && FILTER_TYPES.includes(filter.type),
    view: view => [view?.lat, view?.lng, view?.zoom].every(Number.isFinite),
    showsTerritories: isBoolean,
    hasUsedNearMe: isBoolean
  })
}

// The view changes at every drag, which need not render those who read the other settings.
const differOnlyInView = (a, b) => shallowEqual({ ...a, view: null }, { ...b, view: null })

// Returns `[settings, update]`. Their `view` is one to start from, and does not follow the map.
export function useMapSettings() {
  const dispatch = useDispatch()
  const settings = useSelector(state => state.mapSettings, differOnlyInView)
  const update = useCallback(changes => dispatch(slice.actions.changed(changes)), [dispatch])
  return [settings, update]
}

// Filters the list once for both the header and the map.
const filterReports = lruMemoize((reports, filter, hidden, now) =>
  reports.filter(report => passesFilter(report, filter, now) && !(report.id in hidden))
)

// The reports that pass the map's filter and are not hidden on this phone.
export function useShownReports() {
  const { reports } = useReportList()
  const filter = useSelector(state => state.mapSettings.filter)
  const hidden = useSelector(state => state.hidden)
  return filterReports(reports, filter, hidden, useNow())
}
