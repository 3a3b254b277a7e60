import {ReactElement, ReactNode} from 'react'

import {isStaged} from '@analysis/night/isStaged'
import {AsyncContent} from '@components/AsyncContent'
import {BackBar} from '@components/BackBar'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {StateMessage} from '@components/StateMessage'
import {ScreenProps} from '@constants/routes'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {PREMIUM_TEXT} from '@constants/wording/premium'
import {NightWithPulse} from '@data/models/Night'
import {useStoreValue} from '@store/AppContext'
import {useNight} from '@store/history/useNight'
import {useIsNightLocked} from '@store/premium/useIsNightLocked'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatDay, formatNightDates} from '@utility/dateFormats'
import {getLocalDate} from '@utility/wallClock'

import {DiaryCard} from './components/DiaryCard'
import {FactTiles} from './components/FactTiles'
import {NightActions} from './components/NightActions'
import {NightHeadline} from './components/NightHeadline'
import {ScoreCard} from './components/ScoreCard'
import {ShareButton} from './components/ShareButton'
import {StagesCard} from './components/StagesCard'

export const NightDetailScreen = ({navigation, route}: ScreenProps<'NightDetail'>): ReactElement => {
  const today = useStoreValue('device', state => state.today)
  const loadable = useNight(route.params.nightId)
  const isLocked = useIsNightLocked(route.params.nightId)

  const isCompact = useIsCompactLayout()

  const formatTitle = ({startAt, timeZone, date}: NightWithPulse): string =>
    isCompact ? formatDay(date, today) : formatNightDates(getLocalDate(Date.parse(startAt), timeZone), date, today)

  const renderNight = (night: NightWithPulse | null): ReactNode => {
    if (!night) return <StateMessage icon="moon" title={DETAIL_TEXT.missingTitle} body={DETAIL_TEXT.missingBody} />

    if (isLocked) {
      return (
        <StateMessage icon="lock-closed" tone="dawn" title={DETAIL_TEXT.lockedTitle} body={DETAIL_TEXT.lockedBody}>
          <PillButton label={PREMIUM_TEXT.renew} variant="dawn" onPress={() => navigation.navigate('Paywall')} />
        </StateMessage>
      )
    }

    return (
      <>
        <NightHeadline night={night} />

        {isStaged(night) && <StagesCard night={night} />}

        <FactTiles night={night} />

        {night.qualityPct !== null && <ScoreCard night={night} />}

        <DiaryCard night={night} />

        <NightActions night={night} />
      </>
    )
  }

  const header = (
    <BackBar title={loadable.value ? formatTitle(loadable.value) : DETAIL_TEXT.title} onBack={navigation.goBack}>
      {loadable.value && !isLocked && <ShareButton night={loadable.value} />}
    </BackBar>
  )

  return (
    <Page header={header}>
      <AsyncContent loadable={loadable} skeletonHeights={[124, 400, 84]}>
        {renderNight}
      </AsyncContent>
    </Page>
  )
}
