import {ReactElement} from 'react'
import {useWindowDimensions, View} from 'react-native'

import Svg, {Circle, G, Rect} from 'react-native-svg'

import {AppText} from '@components/AppText'
import {Heading} from '@components/Heading'
import {PillButton} from '@components/PillButton'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'

import {PulsePage} from './PulsePage'

export const Instruction = ({onStart}: {onStart: () => void}): ReactElement => {
  const size = Math.min(260, useWindowDimensions().height * 0.3)

  return (
    <PulsePage footer={<PillButton label={PULSE_TEXT.start} onPress={onStart} />}>
      <View style={layout.hero}>
        <Svg width={size} height={size} viewBox="0 0 260 260" aria-hidden>
          <Circle cx={130} cy={130} r={128} fill={COLORS.card} />

          <Rect x={76} y={36} width={108} height={190} rx={20} fill={COLORS.dusk} />

          <Rect x={86} y={46} width={54} height={54} rx={16} fill={COLORS.well} />

          <Circle cx={113} cy={74} r={42} fill={COLORS.pulse} fillOpacity={0.25} />

          <G transform="rotate(-42 113 74)">
            <Rect x={91} y={50} width={44} height={160} rx={22} fill={COLORS.rem} />

            <Circle cx={113} cy={72} r={22} fill={COLORS.pulse} />

            <Rect x={101} y={57} width={24} height={28} rx={11} fill={COLORS.text} fillOpacity={0.55} />
          </G>
        </Svg>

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
}
