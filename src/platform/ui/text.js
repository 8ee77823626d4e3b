const DEFAULT_FONT_SIZE_PX = 16

// react-native-web sets type in pixels, which would ignore the browser's font size setting.
export const BASE_TEXT_SCALE =
  parseFloat(window.getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX

// For the scripts that Roboto lacks, a browser would otherwise choose a serif.
export const withFallbackFonts = family => `${family}, system-ui, sans-serif`
