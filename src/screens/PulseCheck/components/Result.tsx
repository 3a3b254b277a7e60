import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {PillButton} from '@components/PillButton'
import {presentToast} from '@components/toast/presentToast'
import {useBusy} from '@components/useBusy'
import {COMMON_TEXT} from '@constants/wording/common'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {Measurement} from '@service/pulse/findNightLink'
import {useActions} from '@store/AppContext'
import {layout} from '@styles/layout'

import {PulsePage} from './PulsePage'
import {UsualRangeCard} from './UsualRangeCard'

interface Props {
  measurement: Measurement
  onSaved: () => void
  onRetry: () => void
}

export const Result = ({measurement, onSaved, onRetry}: Props): ReactElement => {
  const {savePulse} = useActions('history')
  const announcement = `${measurement.bpm} ${PULSE_TEXT.unit}`

  const [isSaving, save] = useBusy(async () => {
    try {
      await savePulse(measurement)
      presentToast('success', PULSE_TEXT.saved)
      onSaved()
    } catch {
      presentToast('error', COMMON_TEXT.saveFailed)
    }
  })

  const footer = (
    <>
      <PillButton label={COMMON_TEXT.save} isBusy={isSaving} onPress={save} />

      <PillButton label={PULSE_TEXT.retry} variant="outline" onPress={onRetry} />
    </>
  )

  return (
    <PulsePage footer={footer} announcement={announcement}>
      <View style={layout.hero}>
        <View accessible role="status" aria-label={announcement} style={layout.centre}>
          <Icon name="heart" size={60} tone="pulse" />

          <AppText type="clock">{measurement.bpm}</AppText>

          <AppText type="lead" tone="quiet">
            {PULSE_TEXT.unit}
          </AppText>
        </View>

        <UsualRangeCard measurement={measurement} />

        <AppText type="caption" tone="quiet" isCentred>
          {COMMON_TEXT.estimate}
        </AppText>
      </View>
    </PulsePage>
  )
}
