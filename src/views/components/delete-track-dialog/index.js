import ConfirmDialog from '@components/confirm-dialog'

export default function DeleteTrackDialog ({ name, ...props }) {
  return <ConfirmDialog isDestructive title={`Delete “${name}”?`} confirmTitle='Delete' {...props} />
}
