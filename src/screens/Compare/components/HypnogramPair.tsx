import {ReactElement} from 'react'
import {View} from 'react-native'

import {range} from 'd3-array'

import {isStaged} from '@analysis/night/isStaged'
import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {describeStages} from '@components/charts/describeStages'
import {Hypnogram} from '@components/charts/Hypnogram'
import {DETAIL_TEXT, OUTCOME_TEXT} from '@constants/wording/detail'
import {toStageMinutes} from '@data/converters/toStageMinutes'
import {Night} from '@data/models/Night'
import {formatDay} from '@utility/dateFormats'

interface Props {
  nights: Night[]
  today: string
}

/** Draws both nights on one axis of hours since `startAt`. */
export const HypnogramPair = ({nights, today}: Props): ReactElement => {
  const staged = nights.filter(isStaged)
  const hours = Math.ceil(Math.max(0, ...staged.map(({totalMin}) => totalMin)) / 60)
  const ticks = range(0, hours + 1, hours > 4 ? 2 : 1).map(hour => ({minute: hour * 60, text: `${hour} h`}))

  return (
    <Card>
      {nights.map(night => (
        <View key={night.id}>
          <AppText type="control" weight="bold">
            {formatDay(night.date, today)}
          </AppText>

          {night.outcome !== 'scored' && (
            <AppText type="caption" tone="quiet">
              {OUTCOME_TEXT[night.outcome].title}
            </AppText>
          )}

          {staged.includes(night) && (
            <Hypnogram
              summary={DETAIL_TEXT.stagesSummary(formatDay(night.date, today), describeStages(toStageMinutes(night)))}
              runs={night.stageRuns}
              spanMin={hours * 60}
              ticks={night === staged.at(-1) ? ticks : []}
              rowHeight={27}
            />
          )}
        </View>
      ))}
    </Card>
  )
}
