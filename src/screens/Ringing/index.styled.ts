import {StyleSheet} from 'react-native'

import {SPACE} from '@styles/metrics'

export default StyleSheet.create({buttons: {gap: SPACE.xl}})
