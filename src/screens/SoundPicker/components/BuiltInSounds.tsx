import {Fragment, ReactNode} from 'react'

import {Heading} from '@components/Heading'
import {RowGroup} from '@components/rows/RowGroup'
import {ALARM_GROUPS, ALARM_SOUNDS} from '@constants/alarmSounds'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useActions} from '@store/AppContext'
import {useResolvedSounds} from '@store/sound/useResolvedSounds'
import {useStopPreviewOnLeave} from '@store/sound/useStopPreviewOnLeave'

import {ToneRow} from './ToneRow'

export const BuiltInSounds = (): ReactNode => {
  const {setPreferences, setFields} = useActions('settings')
  const {previewSound} = useActions('sound')
  const {alarmSound, song} = useResolvedSounds()

  useStopPreviewOnLeave()

  const selectSound = (alarmSoundId: string): void => {
    setPreferences({alarmSoundId})
    setFields({usesSongAsAlarm: false})
  }

  return ALARM_GROUPS.map(group => (
    <Fragment key={group}>
      <Heading>{SOUND_TEXT.groups[group]}</Heading>

      <RowGroup>
        {ALARM_SOUNDS.filter(sound => sound.group === group).map(sound => (
          <ToneRow
            key={sound.id}
            {...sound}
            isSelected={!song && sound === alarmSound}
            onSelect={() => selectSound(sound.id)}
            onPreview={() => previewSound(sound)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ))
}
