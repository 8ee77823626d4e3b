import { fault, FAULTS } from '@platform/fault'

export function refuse (reason, cause) {
  throw fault(FAULTS.UNSUPPORTED, reason, cause)
}

export const isFault = error => Object.values(FAULTS).includes(error?.code)
