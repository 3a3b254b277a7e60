import {ReactElement} from 'react'
import {FlatList, ScrollView} from 'react-native'

import {useNavigation} from '@react-navigation/native'

import {AsyncContent} from '@components/AsyncContent'
import {DatedTitle} from '@components/DatedTitle'
import {createDeleteAction} from '@components/Dialog/createDeleteAction'
import {useDialog} from '@components/Dialog/useDialog'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {StateMessage} from '@components/StateMessage'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {PulseReading} from '@data/models/Pulse'
import {readReadingPage} from '@service/pulse/readReadingPage'
import {useActions, useStoreValue} from '@store/AppContext'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {usePagedRecords} from '@store/history/usePagedRecords'
import {surfaces} from '@styles/surfaces'

import {PulseOverview} from './components/PulseOverview'
import {ReadingRow} from './components/ReadingRow'

export const PulseScreen = (): ReactElement => {
  const navigation = useNavigation()
  const {removeRecord} = useActions('history')
  const today = useStoreValue('device', state => state.today)
  const format = useTimeFormat()
  const {items, loadMore} = usePagedRecords(readReadingPage)
  const {dialog, showConfirm} = useDialog()

  const confirmDeletion = ({id, bpm, takenAt, timeZone}: PulseReading): void =>
    showConfirm(
      PULSE_TEXT.deleteTitle,
      `${DETAIL_TEXT.bpm(bpm)}, ${format.formatDateTime(takenAt, timeZone)}`,
      createDeleteAction(() => removeRecord('reading', id), PULSE_TEXT.deleted)
    )

  return (
    <Page
      isTab
      isFixed
      header={<DatedTitle date={today} title={PULSE_TEXT.tabTitle} />}
      footer={<PillButton label={PULSE_TEXT.measure} icon="heart" onPress={() => navigation.navigate('PulseCheck')} />}>
      <AsyncContent loadable={items} skeletonHeights={[120, 220]} style={surfaces.pageContent}>
        {readings =>
          readings.length === 0 ? (
            <ScrollView tabIndex={0} contentContainerStyle={surfaces.pageContent}>
              <StateMessage icon="heart" tone="pulse" title={PULSE_TEXT.emptyTitle} body={PULSE_TEXT.emptyBody} />
            </ScrollView>
          ) : (
            <FlatList
              data={readings}
              ListHeaderComponent={<PulseOverview readings={readings} />}
              renderItem={({item}) => <ReadingRow reading={item} onDelete={confirmDeletion} />}
              initialNumToRender={4}
              windowSize={7}
              onEndReached={loadMore}
            />
          )
        }
      </AsyncContent>

      {dialog}
    </Page>
  )
}
