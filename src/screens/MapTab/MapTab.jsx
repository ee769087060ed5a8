import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'

import { useMapSettings } from '../../store/map'
import { useReports } from '../../store/reports'
import { AppThemeProvider } from '../../styles'
import { MapFrame } from '../components/map/MapFrame'

import { FilterBar } from './components/FilterBar'
import { Legend } from './components/Legend'
import { MapArea } from './components/MapArea'
import { SavedDataBanner } from './components/SavedDataBanner'

export function MapTab() {
  const list = useReports(useIsFocused())
  const [{ showsLegend }] = useMapSettings()

  return (
    <View style={styles.root}>
      <FilterBar onPull={list.refresh} />
      {list.isSavedData && <SavedDataBanner list={list} />}
      {showsLegend && (
        <AppThemeProvider maxFontScale={1.15}>
          <Legend />
        </AppThemeProvider>
      )}
      <MapFrame>{size => <MapArea list={list} size={size} />}</MapFrame>
    </View>
  )
}

const styles = { root: { flex: 1 } }
