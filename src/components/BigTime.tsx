import {ComponentProps, ReactElement} from 'react'

import {AppText} from './AppText'

interface Props extends Pick<ComponentProps<typeof AppText>, 'type' | 'tone' | 'weight' | 'maxSize'> {
  time: string
}

/** Renders AM or PM in a smaller font, so that a 12-hour time fits the width of a 24-hour one. */
export const BigTime = ({time, ...textProps}: Props): ReactElement => {
  const [digits, period] = time.split(/\s/)

  return (
    <AppText isCentred {...textProps}>
      {digits}

      {period && (
        <AppText
          type="lead"
          tone={textProps.tone}
          maxSize={(textProps.maxSize ?? Infinity) * 0.4}>{` ${period}`}</AppText>
      )}
    </AppText>
  )
}
