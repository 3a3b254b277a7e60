import {ReactElement, useCallback} from 'react'
import {FlatList, ScrollView} from 'react-native'

import {useNavigation} from '@react-navigation/native'

import {UNLOCKED_NIGHTS_AFTER_LAPSE} from '@analysis/premium/getAccessLevel'
import {AsyncContent} from '@components/AsyncContent'
import {NightRow} from '@components/NightRow'
import {PillButton} from '@components/PillButton'
import {StateMessage} from '@components/StateMessage'
import {HISTORY_TEXT} from '@constants/wording/history'
import {readNightPage} from '@service/history/readNights'
import {useStoreValue} from '@store/AppContext'
import {usePagedRecords} from '@store/history/usePagedRecords'
import {surfaces} from '@styles/surfaces'

import {OlderNights} from './OlderNights'

export const NightList = ({today}: {today: string}): ReactElement => {
  const navigation = useNavigation()
  const hasLapsed = useStoreValue('premium', state => state.access === 'lapsed')
  const {items, loadMore} = usePagedRecords(readNightPage)
  const openNight = useCallback((nightId: string) => navigation.navigate('NightDetail', {nightId}), [navigation])

  return (
    <AsyncContent loadable={items} skeletonHeights={[86, 86, 86, 86]} style={surfaces.pageContent}>
      {nights =>
        nights.length === 0 ? (
          <ScrollView contentContainerStyle={surfaces.pageContent}>
            <StateMessage icon="moon" title={HISTORY_TEXT.emptyTitle} body={HISTORY_TEXT.emptyBody}>
              <PillButton label={HISTORY_TEXT.toAlarm} onPress={() => navigation.navigate('Tabs', {screen: 'Home'})} />
            </StateMessage>
          </ScrollView>
        ) : (
          <FlatList
            data={hasLapsed ? nights.slice(0, UNLOCKED_NIGHTS_AFTER_LAPSE) : nights}
            renderItem={({item, index}) => (
              <NightRow night={item} previousDate={nights[index - 1]?.date} today={today} onPress={openNight} />
            )}
            ListFooterComponent={hasLapsed ? OlderNights : null}
            initialNumToRender={8}
            windowSize={7}
            onEndReached={hasLapsed ? null : loadMore}
          />
        )
      }
    </AsyncContent>
  )
}
