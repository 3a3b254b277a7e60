import {ReactElement, ReactNode, useEffect, useRef} from 'react'
import {View} from 'react-native'

import {BottomSheetBackdrop, BottomSheetBackdropProps, BottomSheetModal} from '@gorhom/bottom-sheet'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {COMMON_TEXT} from '@constants/wording/common'
import {layout} from '@styles/layout'

import {Heading} from '../Heading'
import {IconButton} from '../IconButton'
import {useHardwareBack} from '../useHardwareBack'
import styles from './index.styled'

const SNAP_POINTS = ['85%']

interface Props {
  title: string
  onClose: () => void
  children: ReactNode
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />
)

/** A bottom sheet that is open while it is mounted. */
export const Sheet = ({title, onClose, children}: Props): ReactElement => {
  const modal = useRef<BottomSheetModal>(null)

  useHardwareBack(onClose)
  useEffect(() => modal.current?.present(), [])

  return (
    <BottomSheetModal
      ref={modal}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      onDismiss={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, {paddingBottom: useSafeAreaInsets().bottom}]}>
        <View style={[layout.row, styles.bar]}>
          <Heading type="heading" style={layout.fill}>
            {title}
          </Heading>

          <IconButton icon="close" label={COMMON_TEXT.close} onPress={onClose} />
        </View>

        {children}
      </View>
    </BottomSheetModal>
  )
}
