export { BAR_HEIGHT, DISABLED_OPACITY, HAIRLINE, RADIUS, RAIL, SPACE, TARGET_SIZE, useScreen } from './metrics'
export { ThemeContext, themedStyles, useTheme } from './theme-context'
export { SCRIM_COLOUR, THEMES, withAlpha } from './themes'
export { FONTS, limitedType, TYPE } from './type'
