import {ComponentProps, ReactNode, useState} from 'react'

import {COMMON_TEXT} from '@constants/wording/common'

import {Dialog} from '.'
import {PillButtonProps} from '../PillButton'

interface DialogControls {
  /** The caller must render this node. */
  dialog: ReactNode
  showConfirm: (title: string, body: string, confirm: PillButtonProps) => void
  showMessage: (title: string, body: string) => void
}

/** Controls a dialog imperatively. Any button closes it. */
export const useDialog = (): DialogControls => {
  const [dialogProps, setDialogProps] = useState<Omit<ComponentProps<typeof Dialog>, 'onDismiss'> | null>(null)
  const closeDialog = (): void => setDialogProps(null)

  return {
    dialog: dialogProps && <Dialog {...dialogProps} onDismiss={closeDialog} />,
    showMessage: (title, body) => setDialogProps({title, body, dismissLabel: COMMON_TEXT.ok}),

    showConfirm: (title, body, confirm) => {
      const onPress = (): void => {
        closeDialog()
        confirm.onPress()
      }

      setDialogProps({title, body, actions: [{...confirm, onPress}]})
    }
  }
}
