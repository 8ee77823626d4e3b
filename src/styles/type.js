import { BASE_TEXT_SCALE, withFallbackFonts } from '@platform/ui/text'

// Android finds a font by its file name and iOS by its PostScript name, so the two are kept the same.
// A weight is chosen by family: with `fontWeight`, Android would look for a file that is not there.
export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  mono: 'RobotoMono-Regular'
}

const face = (family, size, lineHeight, letterSpacing = 0) => ({
  fontFamily: withFallbackFonts(family),
  fontSize: size * BASE_TEXT_SCALE,
  lineHeight: lineHeight * BASE_TEXT_SCALE,
  letterSpacing
})

export const TYPE = {
  title: face(FONTS.medium, 20, 26, -0.2),
  heading: face(FONTS.medium, 16, 22),
  body: face(FONTS.regular, 16, 22),
  button: face(FONTS.medium, 15, 20, 0.1),
  caption: face(FONTS.regular, 13, 18),
  note: face(FONTS.regular, 12, 16),
  label: face(FONTS.medium, 12, 16, 0.2),
  value: face(FONTS.mono, 14, 20),
  time: face(FONTS.mono, 11, 16)
}

// A phone keeps to `maxFontSizeMultiplier` by itself. In a browser the scale is ours, and so is the limit.
export function limitedType (variant, maxScale) {
  const type = TYPE[variant]
  const share = maxScale / BASE_TEXT_SCALE
  return share < 1 ? { ...type, fontSize: type.fontSize * share, lineHeight: type.lineHeight * share } : type
}
