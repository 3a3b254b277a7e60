import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {Callout} from '@components/Callout'
import {useDialog} from '@components/Dialog/useDialog'
import {LinkRow} from '@components/rows/LinkRow'
import {RowGroup} from '@components/rows/RowGroup'
import {presentToast} from '@components/toast/presentToast'
import {ACCOUNT_TEXT} from '@constants/wording/account'
import {COMMON_TEXT} from '@constants/wording/common'
import {DATA_TEXT} from '@constants/wording/data'
import {Account, Cloud} from '@service/cloud/Cloud'
import {useActions, useStoreValue} from '@store/AppContext'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {usePremiumGate} from '@store/premium/usePremiumGate'

import {describeSnapshotError} from '../describeSnapshotError'
import {TransferRow} from './TransferRow'

const reportFailure = (error: unknown): void =>
  presentToast('error', describeSnapshotError(error) ?? COMMON_TEXT.noConnection)

export const CloudSection = ({cloud}: {cloud: Cloud}): ReactElement => {
  const navigation = useNavigation()
  const transfer = useActions('transfer')
  const account = useStoreValue('account', state => state.account)
  const hasLapsed = useStoreValue('premium', state => state.access === 'lapsed')
  const {backupUserId, lastBackupAt} = useStoreValue('settings', state => state.settings)
  const timeZone = useStoreValue('device', state => state.timeZone)
  const format = useTimeFormat()
  const {isPremium, requirePremium} = usePremiumGate()
  const {dialog, showConfirm, showMessage} = useDialog()
  const isOtherAccount = account !== null && backupUserId !== null && backupUserId !== account.userId

  const requireSubscriber = (action: (signedIn: Account) => void) => (): void =>
    account ? requirePremium(() => action(account)) : navigation.navigate('SignIn')

  const startBackup = ({userId, email}: Account): void => {
    const runBackup = (): Promise<void> =>
      transfer.backUp(cloud, userId).then(() => presentToast('success', DATA_TEXT.backedUp), reportFailure)

    if (isOtherAccount)
      showConfirm(DATA_TEXT.otherAccountTitle, DATA_TEXT.otherAccountBody(email), {
        label: DATA_TEXT.backUp,
        onPress: runBackup
      })
    else void runBackup()
  }

  const confirmRestore = ({userId}: Account): void =>
    showConfirm(DATA_TEXT.restoreTitle, DATA_TEXT.restoreBody, {
      label: DATA_TEXT.restore,
      onPress: () =>
        transfer
          .restoreFromCloud(cloud, userId)
          .then(
            summary =>
              summary ? showMessage(DATA_TEXT.restoredTitle, summary) : presentToast('error', DATA_TEXT.noBackup),
            reportFailure
          )
    })

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="person-circle"
          label={account ? ACCOUNT_TEXT.title : ACCOUNT_TEXT.signIn}
          detail={account?.email ?? ACCOUNT_TEXT.signInDetail}
          onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
        />

        <TransferRow
          job="backUp"
          icon="cloud-upload"
          label={DATA_TEXT.backUp}
          detail={
            lastBackupAt && !isOtherAccount
              ? DATA_TEXT.lastBackup(format.formatDateTime(lastBackupAt, timeZone))
              : DATA_TEXT.noBackupYet
          }
          isLocked={!isPremium && account !== null}
          onPress={requireSubscriber(startBackup)}
        />

        <TransferRow
          job="restoreFromCloud"
          icon="cloud-download"
          label={DATA_TEXT.restore}
          isLocked={!isPremium && account !== null}
          onPress={requireSubscriber(confirmRestore)}
        />
      </RowGroup>

      {hasLapsed && account && <Callout kind="hint" text={DATA_TEXT.backupKept} />}

      {dialog}
    </>
  )
}
