import {StyleSheet} from 'react-native'

export default StyleSheet.create({besideTitle: {maxWidth: 146, textAlign: 'right'}})
