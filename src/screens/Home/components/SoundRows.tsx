import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {LinkRow} from '@components/rows/LinkRow'
import {RowGroup} from '@components/rows/RowGroup'
import {COMMON_TEXT} from '@constants/wording/common'
import {HOME_TEXT} from '@constants/wording/home'
import {usePlayingStatus} from '@store/sound/usePlayingStatus'
import {useResolvedSounds} from '@store/sound/useResolvedSounds'

export const SoundRows = (): ReactElement => {
  const navigation = useNavigation()
  const {alarmSound, song, soundscape} = useResolvedSounds()

  return (
    <RowGroup>
      <LinkRow
        icon="musical-notes"
        label={HOME_TEXT.alarmSound}
        value={(song ?? alarmSound).name}
        onPress={() => navigation.navigate('SoundPicker')}
      />

      <LinkRow
        icon={soundscape?.icon ?? 'volume-mute'}
        label={HOME_TEXT.soundscape}
        value={soundscape?.name ?? COMMON_TEXT.none}
        detail={usePlayingStatus()}
        onPress={() => navigation.navigate('SoundscapePicker')}
      />
    </RowGroup>
  )
}
