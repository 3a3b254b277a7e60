import {ReactElement} from 'react'
import {Text, TextProps} from 'react-native'

import {COLORS, Tone} from '@styles/colors'
import {useTextScale} from '@styles/textScale'
import {FONTS, TYPE, TypeStyle, Weight} from '@styles/type'

interface Props extends TextProps {
  type?: TypeStyle
  tone?: Tone
  weight?: Weight
  isCentred?: boolean
  /** Upper limit of the font size, for text inside a fixed-size shape. */
  maxSize?: number
}

/** All text uses this component, which applies the text size setting. */
export const AppText = (props: Props): ReactElement => {
  const {type = 'body', tone = 'text', weight, isCentred, maxSize = Infinity, style, ...rest} = props
  const {size, leading, maxSystemScale, weight: defaultWeight} = TYPE[type]
  const fontSize = Math.min(maxSize, size * useTextScale())

  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxSystemScale, maxSize / fontSize)}
      style={[
        {fontSize, lineHeight: Math.round(fontSize * leading), fontFamily: FONTS[weight ?? defaultWeight]},
        {color: COLORS[tone], textAlign: isCentred ? 'center' : undefined},
        style
      ]}
      {...rest}
    />
  )
}
