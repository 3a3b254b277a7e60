import {ReactNode} from 'react'
import {View} from 'react-native'

import {useNavigation} from '@react-navigation/native'

import {UNLOCKED_NIGHTS_AFTER_LAPSE} from '@analysis/premium/getAccessLevel'
import {LinkRow} from '@components/rows/LinkRow'
import {RowGroup} from '@components/rows/RowGroup'
import {HISTORY_TEXT} from '@constants/wording/history'
import {countNights} from '@service/history/countNights'
import {useRecords} from '@store/history/useRecords'
import {surfaces} from '@styles/surfaces'

export const OlderNights = (): ReactNode => {
  const navigation = useNavigation()
  const count = (useRecords(countNights).value ?? 0) - UNLOCKED_NIGHTS_AFTER_LAPSE

  if (count <= 0) return null

  return (
    <View style={surfaces.pageContent}>
      <RowGroup>
        <LinkRow
          icon="archive"
          label={HISTORY_TEXT.olderKept(count)}
          detail={HISTORY_TEXT.olderKeptDetail}
          isLocked
          onPress={() => navigation.navigate('Paywall')}
        />
      </RowGroup>
    </View>
  )
}
