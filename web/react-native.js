/* eslint-disable import/export */
export * from 'react-native-web'

// react-native-web's findNodeHandle throws, and libraries written for phones call it.
export const findNodeHandle = () => null
