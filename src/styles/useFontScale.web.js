const DEFAULT_FONT_SIZE = 16

const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE

export const useFontScale = () => fontScale
