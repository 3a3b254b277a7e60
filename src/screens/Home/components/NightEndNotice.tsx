import {ReactNode, useEffect} from 'react'

import {useNavigation} from '@react-navigation/native'

import {Callout} from '@components/Callout'
import {Dialog} from '@components/Dialog'
import {COMMON_TEXT} from '@constants/wording/common'
import {HOME_TEXT} from '@constants/wording/home'
import {useActions, useStoreValue} from '@store/AppContext'

/** Handles `lastResult`: opens the Morning prompt, or reports an interrupted or unsaved night. */
export const NightEndNotice = (): ReactNode => {
  const navigation = useNavigation()
  const {clearLastResult} = useActions('night')
  const lastResult = useStoreValue('night', state => state.lastResult)
  const savedNightId = lastResult?.isStored && lastResult.endReason === 'saved' ? lastResult.nightId : null

  useEffect(() => {
    if (!savedNightId) return

    clearLastResult()
    navigation.navigate('Morning', {nightId: savedNightId})
  }, [savedNightId, clearLastResult, navigation])

  if (!lastResult || savedNightId) return null
  if (!lastResult.isStored) return <Callout kind="error" text={HOME_TEXT.unsaved} />

  const openNight = (nightId: string): void => {
    clearLastResult()
    navigation.navigate('NightDetail', {nightId})
  }

  const {nightId} = lastResult

  return (
    <Dialog
      title={HOME_TEXT.closedTitle}
      body={nightId ? HOME_TEXT.closedSaved : HOME_TEXT.closedEmpty}
      actions={nightId ? [{label: HOME_TEXT.seeNight, onPress: () => openNight(nightId)}] : []}
      dismissLabel={COMMON_TEXT.ok}
      onDismiss={clearLastResult}
    />
  )
}
