import Inset from '@components/inset'
import Text from '@components/text'

const CREDITS = [
  ['Spatial sound', 'fitted to the KEMAR measurements of Bill Gardner and Keith Martin, MIT Media Lab, 1994.'],
  ['Roboto and Roboto Mono', 'by their project authors, under the SIL Open Font Licence 1.1.'],
  ['Material Design Icons', 'by Pictogrammers, under the Apache Licence 2.0.'],
  ['FFmpeg', 'under the GNU LGPL 2.1 or later. Source: ffmpeg.org'],
  ['Mediabunny', 'and its AAC encoder, under the Mozilla Public Licence 2.0. Source: github.com/Vanilagy/mediabunny'],
  ['SoundTouchJS', 'in the browser, under the Mozilla Public Licence 2.0. Source: github.com/cutterbl/SoundTouchJS'],
  ['codec-parser', 'in the browser, under the GNU LGPL 3.0 or later. Source: github.com/eshaz/codec-parser']
]

export default function Credits () {
  return (
    <Inset>
      {CREDITS.map(([name, terms]) => (
        <Text key={name} variant='caption' tone='muted'><Text variant='caption'>{name}</Text> {terms}</Text>
      ))}
    </Inset>
  )
}
