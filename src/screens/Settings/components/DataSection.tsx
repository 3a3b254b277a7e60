import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {useDialog} from '@components/Dialog/useDialog'
import {LinkRow} from '@components/rows/LinkRow'
import {RowGroup} from '@components/rows/RowGroup'
import {presentToast} from '@components/toast/presentToast'
import {DATA_TEXT} from '@constants/wording/data'
import {useActions} from '@store/AppContext'

import {describeSnapshotError} from '../describeSnapshotError'
import {TransferRow} from './TransferRow'

const reportExportFailure = (): void => presentToast('error', DATA_TEXT.exportFailed)

export const DataSection = (): ReactElement => {
  const navigation = useNavigation()
  const {exportDiary, exportSnapshot, restoreFromFile} = useActions('transfer')
  const {dialog, showMessage} = useDialog()

  const startRestore = (): Promise<unknown> =>
    restoreFromFile().then(
      summary => summary && showMessage(DATA_TEXT.restoredTitle, summary),
      error => showMessage(DATA_TEXT.notRestoredTitle, describeSnapshotError(error) ?? DATA_TEXT.unreadable)
    )

  return (
    <>
      <RowGroup>
        <TransferRow
          job="exportDiary"
          icon="document-text"
          label={DATA_TEXT.exportDiary}
          detail={DATA_TEXT.exportDiaryDetail}
          onPress={() => exportDiary().catch(reportExportFailure)}
        />

        <TransferRow
          job="exportSnapshot"
          icon="archive"
          label={DATA_TEXT.exportSnapshot}
          detail={DATA_TEXT.exportSnapshotDetail}
          onPress={() => exportSnapshot().catch(reportExportFailure)}
        />

        <TransferRow
          job="restoreFromFile"
          icon="folder-open"
          label={DATA_TEXT.restoreFile}
          detail={DATA_TEXT.restoreFileDetail}
          onPress={startRestore}
        />

        <LinkRow
          icon="trash"
          label={DATA_TEXT.deleteAll}
          labelTone="pulse"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>

      {dialog}
    </>
  )
}
