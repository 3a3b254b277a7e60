import {ReactElement, useState} from 'react'

import {BackBar} from '@components/BackBar'
import {Page} from '@components/Page'
import {SegmentedPicker} from '@components/SegmentedPicker'
import {ScreenProps} from '@constants/routes'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useServices} from '@store/AppContext'
import {usePremiumGate} from '@store/premium/usePremiumGate'
import {useResolvedSounds} from '@store/sound/useResolvedSounds'

import {BuiltInSounds} from './components/BuiltInSounds'
import {MySong} from './components/MySong'

export const SoundPickerScreen = ({navigation}: ScreenProps<'SoundPicker'>): ReactElement => {
  const {isPremium, requirePremium} = usePremiumGate()
  const [isSongTabSelected, setIsSongTabSelected] = useState(useResolvedSounds().song !== null)
  // Without a `MediaStore` the feature is unavailable, so it must not lead to the Paywall.
  const isLocked = useServices().mediaStore !== null && !isPremium
  const showsSong = isSongTabSelected && !isLocked

  const header = (
    <>
      <BackBar title={SOUND_TEXT.alarmTitle} onBack={navigation.goBack} />

      <SegmentedPicker
        isTabs
        label={SOUND_TEXT.alarmTitle}
        options={[
          {value: false, label: SOUND_TEXT.builtIn},
          {value: true, label: SOUND_TEXT.mySong, isLocked}
        ]}
        value={showsSong}
        onChange={isSongTab =>
          isSongTab && isLocked ? requirePremium(() => setIsSongTabSelected(true)) : setIsSongTabSelected(isSongTab)
        }
      />
    </>
  )

  return <Page header={header}>{showsSong ? <MySong /> : <BuiltInSounds />}</Page>
}
