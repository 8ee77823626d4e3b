// One tab at a time has the stored data, until it closes: two would save over each other and delete each other's media.
// Resolves with whether this tab has it.
export const claimStorage = ({ wait }) => new Promise(resolve => {
  navigator.locks.request('stored-data', { ifAvailable: !wait }, lock => {
    resolve(Boolean(lock))
    return lock && new Promise(() => {})
  })
})
