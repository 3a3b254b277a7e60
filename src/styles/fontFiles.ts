import Ionicons from '@expo/vector-icons/Ionicons'
import {Lexend_300Light} from '@expo-google-fonts/lexend/300Light'
import {Lexend_400Regular} from '@expo-google-fonts/lexend/400Regular'
import {Lexend_600SemiBold} from '@expo-google-fonts/lexend/600SemiBold'

import {FONTS} from './type'

export const FONT_FILES = {
  [FONTS.light]: Lexend_300Light,
  [FONTS.regular]: Lexend_400Regular,
  [FONTS.bold]: Lexend_600SemiBold,
  ...Ionicons.font
}
