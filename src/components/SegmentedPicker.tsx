import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE, TOUCH_TARGET} from '@styles/metrics'

import {AppText} from './AppText'
import {LockIcon} from './LockIcon'
import {Touchable} from './Touchable'

interface Props<Value> {
  label: string
  /** Uses tab roles instead of radio roles. */
  isTabs?: boolean
  options: {value: Value; label: string; isLocked?: boolean}[]
  value: Value
  onChange: (value: Value) => void
}

export const SegmentedPicker = <Value,>({label, isTabs, options, value, onChange}: Props<Value>): ReactElement => (
  <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.well}>
    {options.map(option => {
      const isSelected = option.value === value

      return (
        <Touchable
          key={option.label}
          {...(isTabs ? {role: 'tab', 'aria-selected': isSelected} : {role: 'radio', 'aria-checked': isSelected})}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.chosen]}>
          <AppText weight={isSelected ? 'bold' : 'regular'} tone={isSelected ? 'text' : 'quiet'} type="control">
            {option.label}
          </AppText>

          {option.isLocked && <LockIcon size={15} />}
        </Touchable>
      )
    })}
  </View>
)

const styles = StyleSheet.create({
  well: {flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.sheet, backgroundColor: COLORS.well},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.pill
  },
  chosen: {backgroundColor: COLORS.line}
})
