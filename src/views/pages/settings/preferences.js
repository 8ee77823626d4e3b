import { useNavigate } from 'react-router-native'

import BackupControls from '@components/backup-controls'
import Icon from '@components/icon'
import Inset from '@components/inset'
import ListRow from '@components/list-row'
import SectionLabel from '@components/section-label'
import SwitchRow from '@components/switch-row'
import Text from '@components/text'
import Page from '@layouts/page'
import { DISCONNECT_NOTE } from '@platform/system/disconnect-note'

import Credits from './credits'
import ThemeChoice from './theme-choice'

export default function Preferences ({ settings, headTracking, mixingNote, missingFeaturesNote, onChange }) {
  const navigate = useNavigate()
  return (
    <Page title='Settings'>
      {missingFeaturesNote && <Inset><Text variant='caption' tone='danger'>{missingFeaturesNote}</Text></Inset>}
      <SectionLabel>Listening</SectionLabel>
      <SwitchRow
        icon='layers-outline'
        title='Play alongside other apps'
        detail={`The mix plays on under a video or a game. ${mixingNote}`}
        value={settings.mixWithOthers}
        onChange={mixWithOthers => onChange({ mixWithOthers })}
      />
      <SwitchRow
        icon='head-sync-outline'
        title='Head tracking'
        detail={headTracking.reason}
        value={settings.headTracking && headTracking.isAvailable}
        isDisabled={!headTracking.isAvailable}
        onChange={headTracking => onChange({ headTracking })}
      />
      <ListRow icon='headphones-off' title='Pause on headphone disconnect' detail={DISCONNECT_NOTE} />

      <SectionLabel>Theme</SectionLabel>
      <ThemeChoice themeId={settings.theme} onChange={theme => onChange({ theme })} />

      <SectionLabel>Your data</SectionLabel>
      <BackupControls />

      <SectionLabel>About</SectionLabel>
      <ListRow icon='headphones' title='Headphones are recommended' detail='Speakers cannot place a sound round your head.' />
      <ListRow icon='scale-balance' title='Licensed files' detail='Play only files that you own or are licensed to use.' />
      <ListRow
        icon='shield-check-outline'
        title='Privacy'
        detail='No data is collected, and audio never leaves this device unless you share it.'
      />

      <SectionLabel>Credits</SectionLabel>
      <Credits />
      <ListRow
        icon='file-document-outline'
        title='Licences'
        label='Licences'
        detail='The full terms of the libraries and fonts in this app.'
        trailing={<Icon name='chevron-right' size={22} tone='muted' />}
        onPress={() => navigate('/settings/licences')}
      />
    </Page>
  )
}
