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

const HOW_TO_BEGIN = 'Make one here, or add a sound and one is made for you.'

const deletionWarning = ({ trackCount }) =>
  `The scene and its ${formatCount(trackCount, 'track')} will go. Your original files are not touched.`

export default function SceneList ({ scenes, onCreate, onRename, onDuplicate, onDelete, onSwitch }) {
  const leave = useGoBack()
  const { reveal, listProps } = useReveal()
  const [openId, setOpenId] = useState(null)
  const [question, setQuestion] = useState(null)
  // A restore can take the scene away, and its question goes with it.
  const askedScene = scenes.find(({ id }) => id === question?.sceneId)
  const takenNames = scenes.filter(scene => scene !== askedScene).map(({ name }) => name)
  const ask = (kind, sceneId) => () => setQuestion({ kind, sceneId })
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
      onRename={ask('rename', scene.id)}
      onDuplicate={onOpenScene(onDuplicate)}
      onDelete={ask('delete', scene.id)}
    />
  )
  const footer = <Button kind='primary' icon='plus' title='New scene' onPress={ask('create')} />

  return (
    <Page title='Scenes' scrolls={false} footer={footer}>
      {scenes.length === 0 && <Placeholder icon='layers-outline' title='No scenes' detail={HOW_TO_BEGIN} />}
      {scenes.length > 0 && (
        <FlatList
          {...listProps}
          testID='scene-list'
          data={scenes}
          renderItem={renderRow}
          initialNumToRender={16}
          indicatorStyle='white'
        />
      )}
      {question?.kind === 'create' && (
        <NameDialog
          title='New scene'
          confirmTitle='Create'
          takenNames={takenNames}
          onDone={thenLeave(onCreate)}
          onCancel={dismiss}
        />
      )}
      {askedScene && question.kind === 'rename' && (
        <NameDialog
          title='Rename scene'
          confirmTitle='Save'
          initialName={askedScene.name}
          takenNames={takenNames}
          onDone={onOpenScene(onRename)}
          onCancel={dismiss}
        />
      )}
      {askedScene && question.kind === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={`Delete “${askedScene.name}”?`}
          message={deletionWarning(askedScene)}
          confirmTitle='Delete'
          onConfirm={onOpenScene(onDelete)}
          onCancel={dismiss}
        />
      )}
    </Page>
  )
}
