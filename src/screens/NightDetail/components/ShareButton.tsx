import {ReactElement} from 'react'

import {IconButton} from '@components/IconButton'
import {presentToast} from '@components/toast/presentToast'
import {useBusy} from '@components/useBusy'
import {DATA_TEXT} from '@constants/wording/data'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {NightWithPulse} from '@data/models/Night'
import {shareNight} from '@service/export/shareNight'
import {useServices} from '@store/AppContext'

export const ShareButton = ({night}: {night: NightWithPulse}): ReactElement => {
  const {files} = useServices()
  const [isSharing, share] = useBusy(() =>
    shareNight(files, night).catch(() => presentToast('error', DATA_TEXT.exportFailed))
  )

  return <IconButton icon="share-outline" label={DETAIL_TEXT.share} isDisabled={isSharing} onPress={share} />
}
