import {COMMON_TEXT} from '@constants/wording/common'

import {PillButtonProps} from '../PillButton'
import {presentToast} from '../toast/presentToast'

/** Creates a dialog's Delete button, which reports success or failure in a toast. */
export const createDeleteAction = (remove: () => Promise<void>, successText: string): PillButtonProps => ({
  label: COMMON_TEXT.delete,
  variant: 'danger',
  onPress: () =>
    remove().then(
      () => presentToast('success', successText),
      () => presentToast('error', COMMON_TEXT.deleteFailed)
    )
})
