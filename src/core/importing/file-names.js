export const withoutEnding = name => name.replace(/(.)\.[a-z0-9]{1,5}$/i, '$1')

// Each run of digits counts as a whole number, so that 1.9 comes before 1.10. NFKC turns wide digits into plain ones.
const sortKey = name => withoutEnding(name).normalize('NFKC').toLowerCase().replace(/\d+/g, digits => digits.padStart(20, '0'))

export const inNaturalOrder = sources => sources
  .map(source => ({ source, key: sortKey(source.name) }))
  .sort((a, b) => (a.key > b.key) - (a.key < b.key))
  .map(({ source }) => source)
