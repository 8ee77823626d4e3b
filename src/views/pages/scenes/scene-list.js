import { useState } from 'react'
import { FlatList } from 'react-native'

import Button from '@components/button'
import ConfirmDialog from '@components/confirm-dialog'
import Placeholder from '@components/placeholder'
import Page from '@layouts/page'
import { formatCount } from '@views/format'
import useGoBack from '@views/use-go-back'

import NameDialog from './name-dialog'
import SceneRow from './scene-row'
import useReveal from './use-reveal'

export default function SceneList ({ scenes, onCreate, onRename, onDuplicate, onDelete, onSwitch }) {
  const leave = useGoBack()
  const { reveal, listProps } = useReveal()
  const [openId, setOpenId] = useState(null)
  const [question, setQuestion] = useState(null)
  const openScene = scenes.find(({ id }) => id === openId)
  const dismiss = () => setQuestion(null)

  const thenLeave = action => value => {
    action(value)
    leave()
  }
  const onOpenScene = action => value => {
    action(openId, value)
    setOpenId(null)
    dismiss()
  }

  const renderRow = ({ item: scene }) => (
    <SceneRow
      scene={scene}
      isOpen={scene.id === openId}
      onSwitch={thenLeave(onSwitch)}
      onToggle={() => setOpenId(scene.id === openId ? null : scene.id)}
      onUnfold={reveal}
      onRename={() => setQuestion('rename')}
      onDuplicate={onOpenScene(onDuplicate)}
      onDelete={() => setQuestion('delete')}
    />
  )

  return (
    <Page title='Scenes' scrolls={false} footer={<Button kind='primary' icon='plus' title='New scene' onPress={() => setQuestion('create')} />}>
      {scenes.length === 0
        ? <Placeholder icon='layers-outline' title='No scenes' detail='Make one here, or add a sound and one is made for you.' />
        : <FlatList {...listProps} testID='scene-list' data={scenes} renderItem={renderRow} initialNumToRender={16} indicatorStyle='white' />}
      {question === 'create' && <NameDialog title='New scene' confirmTitle='Create' onDone={thenLeave(onCreate)} onCancel={dismiss} />}
      {question === 'rename' && (
        <NameDialog title='Rename scene' confirmTitle='Save' initialName={openScene.name} onDone={onOpenScene(onRename)} onCancel={dismiss} />
      )}
      {question === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={`Delete “${openScene.name}”?`}
          message={`The scene and its ${formatCount(openScene.trackCount, 'track')} will go. Your original files are not touched.`}
          confirmTitle='Delete'
          onConfirm={onOpenScene(onDelete)}
          onCancel={dismiss}
        />
      )}
    </Page>
  )
}
