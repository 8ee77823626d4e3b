import { Route, Routes } from 'react-router-native'

export default function AppRoutes () {
  return <Routes><Route path='/' element={null} /></Routes>
}
