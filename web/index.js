import 'regenerator-runtime/runtime'

import robotoMono from '@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf'
import roboto from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'
import robotoMedium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { AppRegistry } from 'react-native'

import { FONTS } from '@styles/type'

import app from '../app.json'

const FONT_URLS = {
  [FONTS.regular]: roboto,
  [FONTS.medium]: robotoMedium,
  [FONTS.mono]: robotoMono,
  MaterialDesignIcons: icons
}

async function loadFont ([family, url]) {
  document.fonts.add(await new window.FontFace(family, `url(${url})`).load())
}

async function start () {
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKit }), ...Object.entries(FONT_URLS).map(loadFont)])
  // Skia's modules need CanvasKit as they load, so the app comes after it.
  const { default: App } = await import('../src/app')
  AppRegistry.registerComponent(app.name, () => App)
  AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') })
}

start().catch(error => {
  document.getElementById('status').textContent = `${app.displayName} could not start: ${error.message}`
  throw error
})
