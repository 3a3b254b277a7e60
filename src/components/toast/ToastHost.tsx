import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {useSafeAreaInsets} from 'react-native-safe-area-context'
import Toast, {ToastConfigParams} from 'react-native-toast-message'

import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'
import {surfaces} from '@styles/surfaces'

import {AppText} from '../AppText'
import {Icon} from '../Icon'

const renderToast = ({type, text1, isVisible}: ToastConfigParams<unknown>): ReactElement | null =>
  isVisible ? (
    <View role="alert" style={[surfaces.card, layout.row, styles.toast]}>
      {type === 'error' ? <Icon name="alert-circle" tone="pulse" /> : <Icon name="checkmark-circle" tone="good" />}

      <AppText style={layout.fill}>{text1}</AppText>
    </View>
  ) : null

const TOAST_CONFIG = {success: renderToast, error: renderToast}

export const ToastHost = (): ReactElement => (
  <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACE.md} />
)

const styles = StyleSheet.create({
  toast: {width: '92%', borderColor: COLORS.dusk, backgroundColor: COLORS.line, pointerEvents: 'none'}
})
