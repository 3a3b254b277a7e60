import {ComponentProps, ReactElement} from 'react'
import {Modal} from 'react-native'

import {DialogPanel} from './DialogPanel'

/** A modal dialog that is open while it is mounted. */
export const Dialog = (props: ComponentProps<typeof DialogPanel>): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={props.title}
    onRequestClose={props.onDismiss}>
    <DialogPanel {...props} />
  </Modal>
)
