import {ReactElement, useState} from 'react'

import {useNavigation} from '@react-navigation/native'

import {AppText} from '@components/AppText'
import {DatedTitle} from '@components/DatedTitle'
import {Icon} from '@components/Icon'
import {LockIcon} from '@components/LockIcon'
import {OutlinePill} from '@components/OutlinePill'
import {Page} from '@components/Page'
import {SegmentedPicker} from '@components/SegmentedPicker'
import {COMPARE_TEXT, HISTORY_TEXT} from '@constants/wording/history'
import {useStoreValue} from '@store/AppContext'
import {usePremiumGate} from '@store/premium/usePremiumGate'

import {NightList} from './components/NightList'
import {PeriodView} from './components/PeriodView'

const VIEWS = ['nights', 'week', 'month'] as const

export const HistoryScreen = (): ReactElement => {
  const navigation = useNavigation()
  const today = useStoreValue('device', state => state.today)
  const {isPremium, requirePremium} = usePremiumGate()
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('nights')
  const view = isPremium ? selectedView : 'nights'

  const header = (
    <>
      <DatedTitle date={today} title={HISTORY_TEXT.title}>
        <OutlinePill onPress={() => requirePremium(() => navigation.navigate('Compare'))}>
          {isPremium && <Icon name="git-compare" size={20} />}

          <AppText type="caption">{COMPARE_TEXT.title}</AppText>

          {!isPremium && <LockIcon size={15} />}
        </OutlinePill>
      </DatedTitle>

      <SegmentedPicker
        isTabs
        label={HISTORY_TEXT.title}
        options={VIEWS.map(value => ({
          value,
          label: HISTORY_TEXT.views[value],
          isLocked: value !== 'nights' && !isPremium
        }))}
        value={view}
        onChange={next => (next === 'nights' ? setSelectedView(next) : requirePremium(() => setSelectedView(next)))}
      />
    </>
  )

  return (
    <Page isTab isFixed header={header}>
      {view === 'nights' ? <NightList today={today} /> : <PeriodView key={view} unit={view} today={today} />}
    </Page>
  )
}
