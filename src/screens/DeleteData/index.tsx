import {ReactElement, useState} from 'react'

import {AppText} from '@components/AppText'
import {BackBar} from '@components/BackBar'
import {Callout} from '@components/Callout'
import {useDialog} from '@components/Dialog/useDialog'
import {Page} from '@components/Page'
import {PillButton} from '@components/PillButton'
import {RowBody} from '@components/rows/RowBody'
import {RowGroup} from '@components/rows/RowGroup'
import {SwitchRow} from '@components/rows/SwitchRow'
import {presentToast} from '@components/toast/presentToast'
import {useBusy} from '@components/useBusy'
import {ScreenProps} from '@constants/routes'
import {COMMON_TEXT} from '@constants/wording/common'
import {DATA_TEXT} from '@constants/wording/data'
import {useAppContext, useStoreValue} from '@store/AppContext'
import {deleteAllData} from '@store/deleteAllData'

export const DeleteDataScreen = ({navigation}: ScreenProps<'DeleteData'>): ReactElement => {
  const app = useAppContext()
  const isSignedIn = useStoreValue('account', state => state.account !== null)
  const [includesCloud, setIncludesCloud] = useState(false)
  const {dialog, showConfirm} = useDialog()
  const cloudText = includesCloud ? DATA_TEXT.cloudGoes : DATA_TEXT.cloudStays

  const [isDeleting, deleteData] = useBusy(() =>
    deleteAllData(app, includesCloud).then(
      outcome => presentToast(outcome === 'deleted' ? 'success' : 'error', DATA_TEXT.deletionOutcomes[outcome]),
      () => presentToast('error', COMMON_TEXT.deleteFailed)
    )
  )

  const confirmDeletion = (): void =>
    showConfirm(DATA_TEXT.deleteTitle, isSignedIn ? `${DATA_TEXT.cannotUndo} ${cloudText}` : DATA_TEXT.cannotUndo, {
      label: DATA_TEXT.deleteConfirm,
      variant: 'danger',
      onPress: deleteData
    })

  return (
    <Page
      header={<BackBar title={DATA_TEXT.deleteAll} onBack={navigation.goBack} />}
      footer={
        <PillButton label={DATA_TEXT.deleteAll} variant="danger" isBusy={isDeleting} onPress={confirmDeletion} />
      }>
      <AppText>{DATA_TEXT.deleteIntro}</AppText>

      <RowGroup>
        {DATA_TEXT.deleted.map(label => (
          <RowBody key={label} icon="close-circle" iconTone="pulse" label={label} />
        ))}
      </RowGroup>

      {isSignedIn && (
        <RowGroup>
          <SwitchRow
            label={DATA_TEXT.deleteCloud}
            detail={cloudText}
            isOn={includesCloud}
            onChange={setIncludesCloud}
          />
        </RowGroup>
      )}

      <Callout kind="hint" text={DATA_TEXT.deleteKeeps} />

      {dialog}
    </Page>
  )
}
