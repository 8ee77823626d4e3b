import { StyleSheet } from 'react-native'

// react-native-ui-lib 9.1.3 spreads this, and react-native 0.86 no longer has it.
StyleSheet.absoluteFillObject ??= { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }
