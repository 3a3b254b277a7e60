import {ReactElement, ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {Tone} from '@styles/colors'
import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'

import {AppText} from '../AppText'
import {Icon, IconName} from '../Icon'

export interface RowBodyProps {
  icon?: IconName
  iconTone?: Tone
  label: string
  labelTone?: Tone
  /** Beside the label, or under it when there is no room. */
  value?: string
  valueTone?: Tone
  /** Always under the label. */
  detail?: string
  children?: ReactNode
}

export const RowBody = ({
  icon,
  iconTone,
  label,
  labelTone,
  value,
  valueTone = 'quiet',
  detail,
  children
}: RowBodyProps): ReactElement => (
  <View style={styles.row}>
    {icon && <Icon name={icon} tone={iconTone ?? labelTone} />}

    <View style={layout.fill}>
      <View style={layout.spread}>
        <AppText tone={labelTone} style={styles.text}>
          {label}
        </AppText>

        {value && (
          <AppText tone={valueTone} numberOfLines={1} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>

      {detail && (
        <AppText type="caption" tone="quiet">
          {detail}
        </AppText>
      )}
    </View>

    {children}
  </View>
)

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 52, paddingVertical: SPACE.sm + 2},
  text: {maxWidth: '100%'}
})
