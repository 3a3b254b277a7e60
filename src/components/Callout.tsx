import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {Tone} from '@styles/colors'
import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'

import {AppText} from './AppText'
import {Icon, IconName} from './Icon'

const KINDS = {
  hint: {icon: 'information-circle', iconTone: 'quiet', tone: 'quiet'},
  warning: {icon: 'warning', iconTone: 'dawn', tone: 'text'},
  error: {icon: 'alert-circle', iconTone: 'pulse', tone: 'pulse'},
  success: {icon: 'checkmark-circle', iconTone: 'good', tone: 'good'}
} satisfies Record<string, {icon: IconName; iconTone: Tone; tone: Tone}>

interface Props {
  kind: keyof typeof KINDS
  icon?: IconName
  text: string
}

export const Callout = ({kind, icon = KINDS[kind].icon, text}: Props): ReactElement => (
  <View role={kind === 'error' ? 'alert' : undefined} style={styles.callout}>
    <Icon name={icon} size={20} tone={KINDS[kind].iconTone} />

    <AppText type="caption" tone={KINDS[kind].tone} style={layout.fill}>
      {text}
    </AppText>
  </View>
)

const styles = StyleSheet.create({callout: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm}})
