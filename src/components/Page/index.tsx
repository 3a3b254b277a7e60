import {ReactElement, ReactNode} from 'react'
import {KeyboardAvoidingView, View} from 'react-native'

import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'

import styles from './index.styled'
import {PageScrollView} from './PageScrollView'

interface Props {
  header?: ReactNode
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode
  /** Rendered behind the content. */
  backdrop?: ReactNode
  /** Omits the bottom safe-area inset, which the tab bar applies. */
  isTab?: boolean
  /** Omits the ScrollView, for children that scroll themselves. */
  isFixed?: boolean
  children: ReactNode
}

export const Page = ({header, footer, backdrop, isTab, isFixed, children}: Props): ReactElement => {
  const {top, bottom} = useSafeAreaInsets()
  const insets = {paddingTop: Math.max(top + SPACE.xs, SPACE.xl), paddingBottom: isTab ? 0 : Math.max(bottom, SPACE.sm)}

  return (
    <View style={[styles.page, insets]}>
      {backdrop}

      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {header && <View style={styles.header}>{header}</View>}

        {isFixed ? children : <PageScrollView hasFooter={Boolean(footer)}>{children}</PageScrollView>}

        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  )
}
