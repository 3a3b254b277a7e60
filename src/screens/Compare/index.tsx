import {ReactElement, useCallback, useState} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {AsyncContent} from '@components/AsyncContent'
import {BackBar} from '@components/BackBar'
import {Card} from '@components/Card'
import {DiaryEntry} from '@components/DiaryEntry'
import {Icon} from '@components/Icon'
import {OutlinePill} from '@components/OutlinePill'
import {Page} from '@components/Page'
import {StateMessage} from '@components/StateMessage'
import {ScreenProps} from '@constants/routes'
import {DIARY_TEXT} from '@constants/wording/diary'
import {COMPARE_TEXT} from '@constants/wording/history'
import {NightWithPulse} from '@data/models/Night'
import {readNightPair} from '@service/history/readNightPair'
import {useStoreValue} from '@store/AppContext'
import {useRecords} from '@store/history/useRecords'
import {layout} from '@styles/layout'
import {formatDay} from '@utility/dateFormats'

import {FigureTable} from './components/FigureTable'
import {HypnogramPair} from './components/HypnogramPair'
import {NightSheet} from './components/NightSheet'

export const CompareScreen = ({navigation, route}: ScreenProps<'Compare'>): ReactElement => {
  const today = useStoreValue('device', state => state.today)
  const [selectedIds, setSelectedIds] = useState(route.params ? [route.params.nightId] : [])
  const [pickingSide, setPickingSide] = useState<number | null>(null)
  const pair = useRecords(useCallback(sql => readNightPair(sql, selectedIds), [selectedIds]))
  const stopPicking = useCallback(() => setPickingSide(null), [])

  const selectNight = (nightId: string): void => {
    const ids = pair.value?.map(({id}) => id) ?? []

    // Selecting the night that is on the other side swaps the two.
    if (ids.includes(nightId)) setSelectedIds(ids.indexOf(nightId) === pickingSide ? ids : ids.reverse())
    else setSelectedIds(ids.map((id, side) => (side === pickingSide ? nightId : id)))
    stopPicking()
  }

  const renderPair = (nights: NightWithPulse[]): ReactElement => (
    <>
      <View style={layout.row}>
        {nights.map(({id, date}, side) => (
          <OutlinePill
            key={id}
            aria-label={`${COMPARE_TEXT.sides[side]}: ${formatDay(date, today)}`}
            onPress={() => setPickingSide(side)}
            style={layout.fill}>
            <AppText type="control" maxSize={18} style={layout.fill}>
              {formatDay(date, today)}
            </AppText>

            <Icon name="chevron-down" size={18} tone="quiet" />
          </OutlinePill>
        ))}
      </View>

      <HypnogramPair nights={nights} today={today} />

      <FigureTable nights={nights} />

      <Card title={DIARY_TEXT.note}>
        {nights.map(night => (
          <View key={night.id}>
            <AppText type="control" weight="bold">
              {formatDay(night.date, today)}
            </AppText>

            <DiaryEntry diary={night} />
          </View>
        ))}
      </Card>
    </>
  )

  return (
    <Page header={<BackBar title={COMPARE_TEXT.title} onBack={navigation.goBack} />}>
      <AsyncContent loadable={pair} skeletonHeights={[48, 310, 300]}>
        {nights =>
          nights.length < 2 ? (
            <StateMessage icon="git-compare" title={COMPARE_TEXT.tooFewTitle} body={COMPARE_TEXT.tooFewBody} />
          ) : (
            renderPair(nights)
          )
        }
      </AsyncContent>

      {pickingSide !== null && <NightSheet today={today} onPick={selectNight} onClose={stopPicking} />}
    </Page>
  )
}
