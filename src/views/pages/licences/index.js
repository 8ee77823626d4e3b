import { useEffect, useState } from 'react'
import { FlatList } from 'react-native'

import Page from '@layouts/page'

import LicenceRow from './licence-row'

export default function LicencesPage () {
  const [notices, setNotices] = useState([])
  // Half a megabyte that few will read, so it is not loaded at launch.
  useEffect(() => { import('@assets/notices.json').then(file => setNotices(file.default)) }, [])

  return (
    <Page title='Licences' scrolls={false}>
      <FlatList data={notices} indicatorStyle='white' renderItem={({ item }) => <LicenceRow {...item} />} />
    </Page>
  )
}
