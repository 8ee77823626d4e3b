import Button from '@components/button'
import Icon from '@components/icon'
import Inset from '@components/inset'
import ListRow from '@components/list-row'
import SectionLabel from '@components/section-label'
import Text from '@components/text'
import { SAMPLES } from '@core/importing'
import Sheet from '@layouts/sheet'
import useGoBack from '@views/use-go-back'

const SAMPLE_ICONS = { stream: 'waves', birds: 'bird', campfire: 'campfire', rain: 'weather-pouring' }

export default function AddSheet ({ onPickFiles, onPickFilesToJoin, onAddSample }) {
  const leave = useGoBack()
  const thenClose = action => () => {
    action()
    leave()
  }

  return (
    <Sheet title='Add sounds'>
      <Inset>
        <Button kind='primary' icon='folder-open-outline' title='Choose files' onPress={thenClose(onPickFiles)} />
        <Text variant='caption' tone='muted'>
          Audio or video that you own or are licensed to use. Each file becomes a track, and stays on this device.
        </Text>
      </Inset>
      <ListRow
        icon='playlist-plus'
        title='Join files into one track'
        label='Join files into one track'
        detail='Parts of one work, played in name order'
        trailing={<Icon name='plus' size={22} tone='accent' />}
        onPress={thenClose(onPickFilesToJoin)}
      />
      <SectionLabel>Samples</SectionLabel>
      {SAMPLES.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={SAMPLE_ICONS[id]}
          title={name}
          label={`Add ${name}`}
          trailing={<Icon name='plus' size={22} tone='accent' />}
          onPress={thenClose(() => onAddSample(id))}
        />
      ))}
    </Sheet>
  )
}
