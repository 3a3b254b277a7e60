import {ReactNode} from 'react'
import {View} from 'react-native'

import {isStaged} from '@analysis/night/isStaged'
import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {Icon, IconName} from '@components/Icon'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {DIARY_TEXT} from '@constants/wording/diary'
import {NightWithPulse} from '@data/models/Night'
import {Tone} from '@styles/colors'
import {layout} from '@styles/layout'
import {formatDuration} from '@utility/formatDuration'

import styles from '../index.styled'

interface Fact {
  icon: IconName
  tone: Tone
  label: string
  /** False when it was not measured. */
  value: string | false
}

const listFacts = ({stageRuns, sleepOnsetMin, snoreMin, pulseBpm, mood}: NightWithPulse): Fact[] => [
  {
    icon: 'hourglass',
    tone: 'action',
    label: DETAIL_TEXT.onset,
    value: isStaged({stageRuns}) && (sleepOnsetMin === null ? DETAIL_TEXT.noOnset : formatDuration(sleepOnsetMin))
  },
  {icon: 'mic', tone: 'rem', label: DETAIL_TEXT.snoring, value: snoreMin !== null && formatDuration(snoreMin)},
  {icon: 'heart', tone: 'pulse', label: DETAIL_TEXT.pulse, value: pulseBpm !== null && DETAIL_TEXT.bpm(pulseBpm)},
  {icon: 'happy', tone: 'dawn', label: DIARY_TEXT.mood, value: mood !== null && DIARY_TEXT.moods[mood]}
]

export const FactTiles = ({night}: {night: NightWithPulse}): ReactNode => {
  const facts = listFacts(night).filter(({value}) => value)

  if (facts.length === 0) return null

  return (
    <View style={layout.wrap}>
      {facts.map(({icon, tone, label, value}) => (
        <Card key={label} style={styles.tile}>
          <View style={layout.row}>
            <Icon name={icon} tone={tone} size={20} />

            <AppText type="caption" tone="quiet" style={layout.shrink}>
              {label}
            </AppText>
          </View>

          <AppText type="heading">{value}</AppText>
        </Card>
      ))}
    </View>
  )
}
