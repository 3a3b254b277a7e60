import {ReactElement} from 'react'
import {View} from 'react-native'

import {MIN_NIGHTS_PER_GROUP, TAG_WINDOW_DAYS, TagComparison} from '@analysis/trends/compareTags'
import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {RowBody, RowBodyProps} from '@components/rows/RowBody'
import {TAG_ICONS} from '@components/tagIcons'
import {DIARY_TEXT} from '@constants/wording/diary'
import {TREND_TEXT} from '@constants/wording/trends'
import {surfaces} from '@styles/surfaces'
import {formatSigned} from '@utility/formatSigned'

const describeComparison = ({
  tagged,
  untagged,
  result
}: TagComparison): Pick<RowBodyProps, 'value' | 'valueTone' | 'detail'> => {
  const counts = TREND_TEXT.tagCounts(tagged.count, untagged.count)

  if (result === 'tooFew') {
    return {
      detail: `${counts}: ${TREND_TEXT.tagMissing(MIN_NIGHTS_PER_GROUP - tagged.count, MIN_NIGHTS_PER_GROUP - untagged.count)}`
    }
  }

  const detail = `${counts}: ${TREND_TEXT.tagQualities(tagged.qualityPct, untagged.qualityPct)}`
  const difference = tagged.qualityPct - untagged.qualityPct

  return result === 'significant'
    ? {detail, value: formatSigned(difference, TREND_TEXT.points), valueTone: difference > 0 ? 'good' : 'pulse'}
    : {detail, value: TREND_TEXT.noClearDifference}
}

export const TagsCard = ({comparisons}: {comparisons: TagComparison[]}): ReactElement => (
  <Card title={TREND_TEXT.tags}>
    <View>
      {comparisons.map((comparison, index) => (
        <View key={comparison.tag} accessible style={index > 0 && surfaces.ruled}>
          <RowBody
            icon={TAG_ICONS[comparison.tag]}
            label={DIARY_TEXT.tags[comparison.tag]}
            {...describeComparison(comparison)}
          />
        </View>
      ))}
    </View>

    <AppText type="caption" tone="quiet">
      {TREND_TEXT.tagsNote(TAG_WINDOW_DAYS)}
    </AppText>
  </Card>
)
