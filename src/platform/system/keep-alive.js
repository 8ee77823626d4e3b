// A browser keeps a page running while it makes sound, and a page has no other say.
export function keepAlive () {}
