import Inset from '@components/inset'
import SectionLabel from '@components/section-label'
import Segmented from '@components/segmented'
import Text from '@components/text'
import TrackSlider from '@components/track-slider'

const MODES = [{ value: 'stereo', title: 'Stereo-preserving' }, { value: 'spatial', title: 'Spatial' }]
const MODE_EFFECTS = {
  stereo: 'Keeps both channels. Left and right set the balance; behind and in front are not heard.',
  spatial: 'Mixed to mono, and heard from its place round your head. Use headphones.'
}

export default function PositionSection ({ trackId, mode, onEdit }) {
  return (
    <>
      <SectionLabel>Position</SectionLabel>
      {['distance', 'x', 'y'].map(field => <TrackSlider key={field} trackId={trackId} field={field} />)}
      <Inset>
        <Segmented label='Mode' options={MODES} value={mode} onChange={mode => onEdit({ mode })} />
        <Text variant='caption' tone='muted'>{MODE_EFFECTS[mode]}</Text>
      </Inset>
    </>
  )
}
