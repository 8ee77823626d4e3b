import { useDerivedValue } from 'react-native-reanimated'

// One number of a dot's circle. A number that has not changed wakes nothing, so only the moved dot is worked out again.
export default function useCirclePart (circles, id, part) {
  return useDerivedValue(() => circles.value[id]?.[part] ?? 0)
}
