import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Heading} from '@components/Heading'
import {PillButton} from '@components/PillButton'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {layout} from '@styles/layout'

import {FingertipPicture} from './FingertipPicture'
import {PulsePage} from './PulsePage'

export const Instruction = ({onStart}: {onStart: () => void}): ReactElement => (
  <PulsePage footer={<PillButton label={PULSE_TEXT.start} onPress={onStart} />}>
    <View style={layout.hero}>
      <FingertipPicture />

      <Heading type="title" isCentred>
        {PULSE_TEXT.introTitle}
      </Heading>

      <AppText tone="quiet" isCentred>
        {PULSE_TEXT.introBody}
      </AppText>

      <AppText type="caption" tone="quiet" isCentred>
        {PULSE_TEXT.privacy}
      </AppText>
    </View>
  </PulsePage>
)
