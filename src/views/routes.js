import { Route, Routes } from 'react-router-native'

import AddSheet from '@pages/add'
import ExportSheet from '@pages/export'
import ScenePage from '@pages/scene'
import TrackPage from '@pages/track'

// Every page and sheet is drawn over the scene.
export default function AppRoutes () {
  return (
    <Routes>
      <Route path='/' element={<ScenePage />}>
        <Route path='add' element={<AddSheet />} />
        <Route path='export' element={<ExportSheet />} />
        <Route path='track/:trackId' element={<TrackPage />} />
      </Route>
    </Routes>
  )
}
