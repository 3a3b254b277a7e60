import {StyleSheet} from 'react-native'

export default StyleSheet.create({
  steppers: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none'
  }
})
