import {memo, ReactElement} from 'react'
import {View} from 'react-native'

import {IconButton} from '@components/IconButton'
import {RowBody} from '@components/rows/RowBody'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {ListedReading} from '@service/pulse/readReadingPage'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {surfaces} from '@styles/surfaces'

import styles from '../index.styled'

interface Props {
  reading: ListedReading
  onDelete: (reading: ListedReading) => void
}

export const ReadingRow = memo(function ReadingRow({reading, onDelete}: Props): ReactElement {
  const when = useTimeFormat().formatDateTime(reading.takenAt, reading.timeZone)
  const rate = DETAIL_TEXT.bpm(reading.bpm)

  return (
    <View style={[surfaces.card, styles.reading]}>
      <RowBody
        icon={reading.isMorning ? 'sunny' : 'heart'}
        iconTone={reading.isMorning ? 'dawn' : 'pulse'}
        label={reading.isMorning ? `${rate} · ${PULSE_TEXT.morning}` : rate}
        detail={when}>
        <IconButton
          icon="trash-outline"
          label={PULSE_TEXT.deleteNamed(`${rate}, ${when}`)}
          tone="quiet"
          size={22}
          onPress={() => onDelete(reading)}
        />
      </RowBody>
    </View>
  )
})
