import { Route, Routes } from 'react-router-native'

import AddSheet from '@pages/add'
import ExportSheet from '@pages/export'
import LicencesPage from '@pages/licences'
import QueueEditor from '@pages/queue'
import ScenePage from '@pages/scene'
import SceneList from '@pages/scenes'
import Preferences from '@pages/settings'
import TimerSheet from '@pages/timer'
import TrackPage from '@pages/track'

// Every page and sheet is drawn over the scene.
export default function AppRoutes () {
  return (
    <Routes>
      <Route path='/' element={<ScenePage />}>
        <Route path='add' element={<AddSheet />} />
        <Route path='export' element={<ExportSheet />} />
        <Route path='scenes' element={<SceneList />} />
        <Route path='settings' element={<Preferences />} />
        <Route path='settings/licences' element={<LicencesPage />} />
        <Route path='timer' element={<TimerSheet />} />
        <Route path='track/:trackId' element={<TrackPage />} />
        <Route path='track/:trackId/queue' element={<QueueEditor />} />
      </Route>
    </Routes>
  )
}
