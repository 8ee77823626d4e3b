module.exports = {
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
  fromByteArray: bytes => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('base64')
}
