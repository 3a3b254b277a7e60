import {ReactElement, useState} from 'react'
import {View} from 'react-native'

import {mean} from 'd3-array'

import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {DayChart} from '@components/charts/DayChart'
import {DottedLine} from '@components/charts/DottedLine'
import {createPulseAxis} from '@components/charts/valueAxes'
import {Heading} from '@components/Heading'
import {Icon} from '@components/Icon'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {PulseReading} from '@data/models/Pulse'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {layout} from '@styles/layout'
import {surfaces} from '@styles/surfaces'
import {formatIsoDate} from '@utility/dateFormats'
import {getLocalDate} from '@utility/wallClock'

const TREND_LENGTH = 30

const formatReadingDate = ({takenAt, timeZone}: PulseReading): string =>
  formatIsoDate(getLocalDate(Date.parse(takenAt), timeZone), 'dayAndMonth')

export const PulseOverview = ({readings}: {readings: PulseReading[]}): ReactElement => {
  const format = useTimeFormat()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const [latest] = readings
  const recent = readings.slice(0, TREND_LENGTH).reverse()
  const bpms = recent.map(({bpm}) => bpm)
  const selected = recent.find(({id}) => id === selectedId)
  const basis = PULSE_TEXT.trendBasis(recent.length, Math.round(mean(bpms) ?? 0))

  return (
    <View style={surfaces.pageContent}>
      <Card title={PULSE_TEXT.latest}>
        <View style={layout.row}>
          <Icon name="heart" size={44} tone="pulse" />

          <View style={layout.fill}>
            <AppText type="title">{DETAIL_TEXT.bpm(latest.bpm)}</AppText>

            <AppText type="caption" tone="quiet">
              {format.formatDateTime(latest.takenAt, latest.timeZone)}
            </AppText>
          </View>
        </View>
      </Card>

      {recent.length > 1 && (
        <Card title={PULSE_TEXT.trend}>
          <AppText type="caption" tone={selected ? 'text' : 'quiet'}>
            {selected
              ? `${format.formatDateTime(selected.takenAt, selected.timeZone)} · ${DETAIL_TEXT.bpm(selected.bpm)}`
              : basis}
          </AppText>

          <DayChart
            summary={`${basis}: ${bpms.join(', ')}`}
            labels={recent.map((reading, column) =>
              column === 0 || reading === latest ? formatReadingDate(reading) : ''
            )}
            axis={createPulseAxis(bpms)}
            selected={selected ? recent.indexOf(selected) : null}
            onSelect={column => setSelectedId(recent[column].id)}>
            {plot => <DottedLine plot={plot} values={bpms} tone="pulse" />}
          </DayChart>
        </Card>
      )}

      <Heading>{PULSE_TEXT.readings}</Heading>
    </View>
  )
}
