import { orderBy } from 'natural-orderby'

export const withoutEnding = name => name.replace(/(.)\.[a-z0-9]{1,5}$/i, '$1')

export const inNaturalOrder = sources => orderBy(sources, [({ name }) => withoutEnding(name)])
