import {ReactElement, useState} from 'react'

import {Callout} from '@components/Callout'
import {PillButton} from '@components/PillButton'
import {RowGroup} from '@components/rows/RowGroup'
import {StateMessage} from '@components/StateMessage'
import {useBusy} from '@components/useBusy'
import {DEFAULT_ALARM_SOUND} from '@constants/alarmSounds'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useActions, useServices, useStoreValue} from '@store/AppContext'
import {useStopPreviewOnLeave} from '@store/sound/useStopPreviewOnLeave'

import {ToneRow} from './ToneRow'

export const MySong = (): ReactElement => {
  const {mediaStore} = useServices()
  const {pickSong, previewSong} = useActions('sound')
  const {setFields} = useActions('settings')
  const {song, usesSongAsAlarm} = useStoreValue('settings', state => state.settings)
  const [errorCode, setErrorCode] = useState<keyof typeof SOUND_TEXT.songProblems | null>(null)
  const [isPicking, pick] = useBusy(async () => setErrorCode(await pickSong()))

  useStopPreviewOnLeave()

  if (!mediaStore) {
    return (
      <StateMessage icon="musical-note" title={SOUND_TEXT.songUnavailableTitle} body={SOUND_TEXT.songUnavailableBody} />
    )
  }

  return (
    <>
      {song ? (
        <>
          <RowGroup>
            <ToneRow
              {...song}
              description={SOUND_TEXT.mySong}
              isSelected={usesSongAsAlarm}
              onSelect={() => setFields({usesSongAsAlarm: true})}
              onPreview={async () => setErrorCode((await previewSong(song)) ? null : 'missing')}
            />
          </RowGroup>

          <Callout kind="hint" text={SOUND_TEXT.songFallback(DEFAULT_ALARM_SOUND.name)} />
        </>
      ) : (
        <StateMessage icon="musical-note" title={SOUND_TEXT.songTitle} body={SOUND_TEXT.songBody} />
      )}

      {errorCode && <Callout kind="error" text={SOUND_TEXT.songProblems[errorCode]} />}

      <PillButton
        label={song ? SOUND_TEXT.pickAnother : SOUND_TEXT.pickSong}
        variant={song ? 'outline' : 'action'}
        isBusy={isPicking}
        onPress={pick}
      />
    </>
  )
}
