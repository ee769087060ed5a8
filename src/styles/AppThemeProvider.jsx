import { createContext, useContext, useMemo } from 'react'
import { useColorScheme } from 'react-native'

import { DefaultTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { clamp } from '../tools/numbers'

import { PALETTES } from './palettes'
import { makeTypeScale } from './typeScale'
import { useFontScale } from './useFontScale'

const AppThemeContext = createContext()

// Nest one with `maxFontScale` around what must stay small, such as notices that cover the map.
export function AppThemeProvider({ maxFontScale = Infinity, children }) {
  const isDark = useColorScheme() === 'dark'
  const fontScale = Math.min(useFontScale(), maxFontScale)
  const insets = useSafeAreaInsets()

  const theme = useMemo(() => makeTheme(isDark, fontScale, insets), [isDark, fontScale, insets])

  return (
    <AppThemeContext value={theme}>
      <ThemeProvider theme={theme.paperTheme}>{children}</ThemeProvider>
    </AppThemeContext>
  )
}

export const useAppTheme = () => useContext(AppThemeContext)

// `makeStyles` is a pure function of the theme, declared at the foot of each component's file.
export const useStyles = makeStyles => useAppTheme().stylesOf(makeStyles)

function makeTheme(isDark, fontScale, insets) {
  const colors = PALETTES[isDark ? 'dark' : 'light']
  const material = isDark ? MD3DarkTheme : MD3LightTheme

  const styleSheets = new Map()

  const theme = {
    // Made once for each theme, and shared by all the markers or rows that use them.
    stylesOf(makeStyles) {
      if (!styleSheets.has(makeStyles)) styleSheets.set(makeStyles, makeStyles(theme))
      return styleSheets.get(makeStyles)
    },
    isDark,
    fontScale,
    insets,
    colors,
    type: makeTypeScale(fontScale),
    // Spacing grows less than the text does, to leave room for the text.
    unit: Math.round(8 * clamp(fontScale, 1, 1.125)),
    target: 48,
    radius: 8,
    paperTheme: { ...material, colors: { ...material.colors, ...colors } },
    navigationTheme: {
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.onBarVariant,
        background: colors.background,
        card: colors.bar,
        text: colors.onBar,
        border: colors.bar
      }
    }
  }
  return theme
}
