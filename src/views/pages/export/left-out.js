import Inset from '@components/inset'
import Text from '@components/text'

export default function LeftOut ({ pausedNames, skipsFiles }) {
  if (!pausedNames && !skipsFiles) return null
  return (
    <Inset>
      {Boolean(pausedNames) && <Text variant='caption'>Paused, so left out: {pausedNames}.</Text>}
      {skipsFiles && <Text variant='caption'>Missing files are left out.</Text>}
    </Inset>
  )
}
