import { useMemo, useRef, useState } from 'react'
import { View } from 'react-native'

import { BAND_LIMIT_DB, isFlat } from '@core/equaliser'
import { useScreen } from '@styles'

import EditBar from './edit-bar'
import { layOutPlot } from './plot'
import BuiltInPresets from './presets/built-in-presets'
import OwnPresets from './presets/own-presets'
import Reuse from './reuse'
import Sliders from './sliders'
import Spectrum, { useSpectrum } from './spectrum'
import Toolbar from './toolbar'
import useIsInWindow from './use-is-in-window'

const MIDDLE_BAND = 2

function usePlotLayout () {
  const { textScale, isWide, sideWidth, width: screenWidth } = useScreen()
  const [width, setWidth] = useState(isWide ? sideWidth : screenWidth)
  return {
    layout: useMemo(() => layOutPlot(width, textScale), [width, textScale]),
    // A page that is hidden measures zero.
    onLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
  }
}

// `other` is the track that this one is compared with, or null. A track is live while it plays with the app in front.
export default function Equaliser ({
  track, other, otherName, isLive, isOtherLive, isMixLive, hasOthers, canUndo, canRedo, ownPresets, presetId, commands
}) {
  const { id: trackId, eq, eqBypassed } = track
  const { choosePreset, compare } = commands
  const { layout, onLayout } = usePlotLayout()
  const [band, selectBand] = useState(MIDDLE_BAND)
  const meteredRef = useRef()
  const isMetering = useIsInWindow(meteredRef, isMixLive) && isMixLive
  const { lines, covered } = useSpectrum(isLive ? track : null, isLive && isOtherLive ? other : null, isMetering)

  return (
    <View testID='equaliser' onLayout={onLayout}>
      <View ref={meteredRef} collapsable={false}>
        <Toolbar isBypassed={eqBypassed} isMetering={isMetering} canReset={!isFlat(eq)} commands={commands} />
        <Spectrum
          {...{ trackId, otherName, isLive, isOtherLive, hasOthers, lines, covered, layout }}
          colour={track.color}
          otherId={other?.id}
          onCompare={compare}
        />
        <Sliders {...{ track, covered, otherName, layout, commands }} selectedBand={band} onSelect={selectBand} />
      </View>
      <EditBar
        {...{ band, canUndo, canRedo, commands }}
        canLower={eq[band] > -BAND_LIMIT_DB}
        canRaise={eq[band] < BAND_LIMIT_DB}
      />
      <BuiltInPresets currentId={presetId} onChoose={choosePreset} />
      <OwnPresets ownPresets={ownPresets} currentId={presetId} commands={commands} />
      <Reuse trackId={trackId} ownPresets={ownPresets} canSave={!isFlat(eq)} canCopy={hasOthers} commands={commands} />
    </View>
  )
}
