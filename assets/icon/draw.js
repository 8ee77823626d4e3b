// Draws the app's icon, the pad's rings and dots, into both native projects: node assets/icon/draw.js
const fs = require('fs')
const path = require('path')
const loadCanvasKit = require('canvaskit-wasm')

const GROUND = '#141415'
const ACCENT = '#FF492F'
// Android's adaptive icon is 108 across, and a launcher shows about the middle 72.
const CANVAS = 108
const VISIBLE = 72
const CENTRE = CANVAS / 2

const at = (radius, azimuthDeg) => ({
  x: CENTRE + radius * Math.sin(azimuthDeg * Math.PI / 180),
  y: CENTRE - radius * Math.cos(azimuthDeg * Math.PI / 180)
})

const CIRCLES = [
  { ...at(0, 0), radius: 25, colour: '#55555A', strokeWidth: 1.6 },
  { ...at(0, 0), radius: 14.5, colour: '#77777D', strokeWidth: 1.6 },
  { ...at(0, 0), radius: 5, colour: '#F2F2F2' },
  { ...at(25, 45), radius: 7, colour: ACCENT },
  { ...at(14.5, 290), radius: 4.6, colour: ACCENT },
  { ...at(25, 165), radius: 3.6, colour: ACCENT }
]

function vectorPath ({ x, y, radius, colour, strokeWidth }) {
  const arc = dx => `a${radius},${radius} 0 1,0 ${dx},0`
  const paint = strokeWidth ? `android:strokeColor="${colour}" android:strokeWidth="${strokeWidth}"` : `android:fillColor="${colour}"`
  return `    <path ${paint} android:pathData="M${(x - radius).toFixed(2)},${y.toFixed(2)} ${arc(2 * radius)} ${arc(-2 * radius)} z" />`
}

const vectorDrawable = () => `<!-- Written by assets/icon/draw.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS}dp" android:height="${CANVAS}dp" android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">
${CIRCLES.map(vectorPath).join('\n')}
</vector>
`

function png (kit, sizePx) {
  const surface = kit.MakeSurface(sizePx, sizePx)
  const canvas = surface.getCanvas()
  canvas.clear(kit.parseColorString(GROUND))
  canvas.scale(sizePx / VISIBLE, sizePx / VISIBLE)
  canvas.translate((VISIBLE - CANVAS) / 2, (VISIBLE - CANVAS) / 2)
  for (const { x, y, radius, colour, strokeWidth } of CIRCLES) {
    const paint = new kit.Paint()
    paint.setAntiAlias(true)
    paint.setColor(kit.parseColorString(colour))
    paint.setStyle(strokeWidth ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill)
    paint.setStrokeWidth(strokeWidth ?? 0)
    canvas.drawCircle(x, y, radius, paint)
  }
  // The App Store refuses an icon that has an alpha channel.
  const opaque = { ...surface.imageInfo(), alphaType: kit.AlphaType.Opaque, colorSpace: kit.ColorSpace.SRGB }
  return kit.MakeImage(opaque, canvas.readPixels(0, 0, opaque), sizePx * 4).encodeToBytes()
}

loadCanvasKit().then(kit => {
  const write = (file, contents) => fs.writeFileSync(path.join(__dirname, '../..', file), contents)
  write('ios/Mixer/Images.xcassets/AppIcon.appiconset/icon.png', png(kit, 1024))
  write('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png', png(kit, 192))
  write('android/app/src/main/res/drawable/ic_launcher_foreground.xml', vectorDrawable())
})
