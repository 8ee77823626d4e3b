import { shallowEqual } from 'react-redux'

// Whether two lists of flat objects say the same.
export const haveSameItems = (a, b) => a.length === b.length && a.every((item, index) => shallowEqual(item, b[index]))
