import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {getNightLinkType} from '@analysis/pulse/getNightLinkType'
import {createDeleteAction} from '@components/Dialog/createDeleteAction'
import {useDialog} from '@components/Dialog/useDialog'
import {PillButton} from '@components/PillButton'
import {LinkRow} from '@components/rows/LinkRow'
import {RowGroup} from '@components/rows/RowGroup'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {DIARY_TEXT} from '@constants/wording/diary'
import {NightWithPulse} from '@data/models/Night'
import {useActions, useServices} from '@store/AppContext'
import {usePremiumGate} from '@store/premium/usePremiumGate'

export const NightActions = ({night}: {night: NightWithPulse}): ReactElement => {
  const navigation = useNavigation()
  const {clock} = useServices()
  const {removeRecord} = useActions('history')
  const {isPremium, requirePremium} = usePremiumGate()
  const {dialog, showConfirm} = useDialog()
  const nightId = night.id
  const deletion = createDeleteAction(() => removeRecord('night', nightId).then(navigation.goBack), DETAIL_TEXT.deleted)

  return (
    <>
      <RowGroup>
        {getNightLinkType(night, clock.now()) === 'morning' && (
          <LinkRow
            icon="heart"
            label={DIARY_TEXT.measurePulse}
            onPress={() => navigation.navigate('PulseCheck', {nightId})}
          />
        )}

        <LinkRow
          icon="git-compare"
          label={DETAIL_TEXT.compare}
          isLocked={!isPremium}
          onPress={() => requirePremium(() => navigation.navigate('Compare', {nightId}))}
        />
      </RowGroup>

      <PillButton
        label={DETAIL_TEXT.delete}
        variant="danger"
        onPress={() => showConfirm(DETAIL_TEXT.deleteTitle, DETAIL_TEXT.deleteBody, deletion)}
      />

      {dialog}
    </>
  )
}
