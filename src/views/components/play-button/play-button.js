import IconButton from '@components/icon-button'

// In the track's colour, which ties a row to its dot.
export default function PlayButton ({ name, colour, isSounding, isDisabled, onToggle }) {
  return (
    <IconButton
      icon={isSounding ? 'pause-circle' : 'play-circle'}
      label={`${isSounding ? 'Pause' : 'Play'} ${name}`}
      size={32}
      colour={colour}
      isDisabled={isDisabled}
      onPress={onToggle}
    />
  )
}
