// The system scales text, and finds a font for other scripts, by itself.
export const BASE_TEXT_SCALE = 1
export const withFallbackFonts = family => family
