import {ReactElement} from 'react'
import {View} from 'react-native'

import {LinearGradient} from 'expo-linear-gradient'

import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {LockIcon} from '@components/LockIcon'
import {Touchable} from '@components/Touchable'
import {Soundscape} from '@constants/soundscapes'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'

import styles from '../index.styled'

interface Props extends Pick<Soundscape, 'name' | 'icon' | 'tint'> {
  isSelected: boolean
  isLocked?: boolean
  isPreviewing?: boolean
  onPress: () => void
}

export const SoundscapeTile = ({
  name,
  icon,
  tint,
  isSelected,
  isLocked,
  isPreviewing,
  onPress
}: Props): ReactElement => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.tile, isSelected && styles.chosenTile]}>
    <LinearGradient colors={[tint, COLORS.card]} start={[0, 0]} end={[1, 1]} style={styles.face}>
      <View style={layout.spread}>
        <Icon name={icon} size={28} tone="text" />

        {isLocked && <LockIcon />}

        {isSelected && <Icon name={isPreviewing ? 'pause-circle' : 'checkmark-circle'} size={28} tone="text" />}
      </View>

      <AppText type="control" weight="bold">
        {name}
      </AppText>
    </LinearGradient>
  </Touchable>
)
