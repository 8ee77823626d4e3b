import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import Button from '@components/button'
import Placeholder from '@components/placeholder'
import { getIsSounding, transportActions } from '@core/transport'

export default function DrawingFailure ({ onRetry }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const isSounding = useSelector(getIsSounding)

  function showScene () {
    navigate('/', { replace: true })
    onRetry()
  }

  return (
    <Placeholder icon='alert-circle-outline' title='This screen can’t be shown' detail='Your scenes are not affected.'>
      {isSounding && <Button title='Pause all' icon='pause' onPress={() => dispatch(transportActions.pauseAll())} />}
      <Button title='Back to the scene' kind='primary' onPress={showScene} />
    </Placeholder>
  )
}
