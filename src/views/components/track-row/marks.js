import Icon from '@components/icon'
import Text from '@components/text'
import { formatCount, formatSpeed } from '@views/format'

// What is out of the ordinary about a track: [{ words, icon, text }], where `words` is for a screen reader.
export const marksOf = ({ repeat, speed, itemCount, hasVideo }) => [
  repeat && { words: 'repeats', icon: 'repeat' },
  hasVideo && { words: 'video', icon: 'filmstrip' },
  itemCount > 1 && { words: formatCount(itemCount, 'file'), icon: 'playlist-play' },
  speed !== 1 && { words: `speed ${speed}`, text: formatSpeed(speed) }
].filter(Boolean)

export default function Marks ({ marks }) {
  return marks.map(({ words, icon, text }) => icon
    ? <Icon key={words} name={icon} size={15} tone='muted' />
    : <Text key={words} variant='time' tone='muted'>{text}</Text>)
}
