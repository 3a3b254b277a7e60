import {ReactElement} from 'react'

import {BottomSheetFlatList} from '@gorhom/bottom-sheet'

import {AsyncContent} from '@components/AsyncContent'
import {NightRow} from '@components/NightRow'
import {Sheet} from '@components/Sheet'
import {COMPARE_TEXT} from '@constants/wording/history'
import {readNightPage} from '@service/history/readNights'
import {usePagedRecords} from '@store/history/usePagedRecords'
import {surfaces} from '@styles/surfaces'

interface Props {
  today: string
  onPick: (nightId: string) => void
  onClose: () => void
}

export const NightSheet = ({today, onPick, onClose}: Props): ReactElement => {
  const {items, loadMore} = usePagedRecords(readNightPage)

  return (
    <Sheet title={COMPARE_TEXT.pick} onClose={onClose}>
      <AsyncContent loadable={items} skeletonHeights={[86, 86, 86]} style={surfaces.pageContent}>
        {nights => (
          <BottomSheetFlatList
            data={nights}
            renderItem={({item, index}) => (
              <NightRow night={item} previousDate={nights[index - 1]?.date} today={today} onPress={onPick} />
            )}
            initialNumToRender={8}
            windowSize={7}
            onEndReached={loadMore}
          />
        )}
      </AsyncContent>
    </Sheet>
  )
}
