import {ReactElement, useContext, useRef, useState} from 'react'
import {StyleSheet, TextInput, TextInputProps, View} from 'react-native'

import {FieldValues, useController, UseControllerProps} from 'react-hook-form'

import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {RADII, SPACE} from '@styles/metrics'
import {surfaces} from '@styles/surfaces'
import {useTextScale} from '@styles/textScale'
import {FONTS, TYPE} from '@styles/type'

import {AppText} from './AppText'
import {Callout} from './Callout'
import {FieldFocusContext} from './Page/PageScrollView'

interface Props<Form extends FieldValues>
  extends TextInputProps, Pick<UseControllerProps<Form>, 'control' | 'name' | 'rules'> {
  label: string
  /** Shows a counter of used characters against this limit. */
  characterLimit?: number
}

export const TextField = <Form extends FieldValues>(props: Props<Form>): ReactElement => {
  const {control, name, rules, label, characterLimit, ...input} = props
  const {field, fieldState} = useController({control, name, rules})
  const {ref, value, onChange} = field
  const [isFocused, setIsFocused] = useState(false)
  const fontSize = TYPE.body.size * useTextScale()

  const container = useRef<View>(null)
  const setFocusedField = useContext(FieldFocusContext)

  const handleFocusChange = (hasFocus: boolean): void => {
    setIsFocused(hasFocus)
    setFocusedField?.(hasFocus ? container.current : null)
  }

  return (
    <View ref={container} collapsable={false} style={layout.stack}>
      <AppText type="cardTitle">{label}</AppText>

      <View style={[surfaces.card, styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          keyboardAppearance="dark"
          placeholderTextColor={COLORS.quiet}
          style={[styles.input, {fontSize}, input.multiline && styles.tall]}
          {...input}
        />

        {characterLimit !== undefined && (
          <AppText type="caption" tone={value.length > characterLimit ? 'pulse' : 'quiet'} style={styles.count}>
            {`${value.length} / ${characterLimit}`}
          </AppText>
        )}
      </View>

      {fieldState.error?.message && <Callout kind="error" text={fieldState.error.message} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {padding: 0, borderRadius: RADII.field},
  focused: {borderColor: COLORS.action},
  invalid: {borderColor: COLORS.pulse},
  input: {padding: SPACE.lg, color: COLORS.text, fontFamily: FONTS.regular, outlineWidth: 0, outlineStyle: 'solid'},
  tall: {minHeight: 116, textAlignVertical: 'top'},
  count: {alignSelf: 'flex-end', paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md}
})
