import {ReactElement} from 'react'

import {Callout} from '@components/Callout'
import {RowGroup} from '@components/rows/RowGroup'
import {SwitchRow} from '@components/rows/SwitchRow'
import {presentToast} from '@components/toast/presentToast'
import {SETTINGS_TEXT} from '@constants/wording/settings'
import {useActions, useStoreValue} from '@store/AppContext'
import {isSnoreDetectionOn} from '@store/settings/isSnoreDetectionOn'

import {TestAlarmRow} from './TestAlarmRow'

export const TrackingSection = (): ReactElement => {
  const {setPreferences} = useActions('settings')
  const {setSyncEnabled} = useActions('health')
  const {requestPermission} = useActions('device')
  const settings = useStoreValue('settings', state => state.settings)
  const {notice, progress} = useStoreValue('health', state => state)
  const microphone = useStoreValue('device', state => state.permissions.microphone)

  const setSnoreDetection = async (isOn: boolean): Promise<void> => {
    setPreferences({snoreDetection: isOn})
    if (isOn && (await requestPermission('microphone')) !== 'granted')
      presentToast('error', SETTINGS_TEXT.microphoneDenied)
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="heart"
          label={SETTINGS_TEXT.healthSync}
          detail={progress ? SETTINGS_TEXT.healthProgress(progress.doneCount, progress.totalCount) : undefined}
          isOn={settings.healthSync}
          onChange={setSyncEnabled}
        />

        {microphone !== 'denied' && (
          <SwitchRow
            icon="mic"
            label={SETTINGS_TEXT.snoreDetection}
            detail={SETTINGS_TEXT.snorePrivacy}
            isOn={isSnoreDetectionOn(settings, microphone)}
            onChange={setSnoreDetection}
          />
        )}

        <TestAlarmRow />
      </RowGroup>

      {notice && <Callout kind="error" text={SETTINGS_TEXT.healthNotices[notice]} />}
    </>
  )
}
