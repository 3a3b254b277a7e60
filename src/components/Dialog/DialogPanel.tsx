import {ReactElement, ReactNode} from 'react'
import {ScrollView, View} from 'react-native'

import {COMMON_TEXT} from '@constants/wording/common'

import {AppText} from '../AppText'
import {DoubleTapGuard} from '../DoubleTapGuard'
import {Heading} from '../Heading'
import {PillButton, PillButtonProps} from '../PillButton'
import styles from './index.styled'

interface Props {
  title: string
  body?: string
  actions?: PillButtonProps[]
  dismissLabel?: string
  /** Uses the dim Night mode palette. */
  isDim?: boolean
  onDismiss: () => void
  children?: ReactNode
}

export const DialogPanel = (props: Props): ReactElement => {
  const {title, body, actions = [], dismissLabel = COMMON_TEXT.cancel, isDim, onDismiss, children} = props
  const buttons: PillButtonProps[] = [...actions, {label: dismissLabel, variant: 'outline', onPress: onDismiss}]

  return (
    <View style={styles.scrim}>
      <ScrollView style={[styles.box, isDim && styles.dimBox]} contentContainerStyle={styles.content}>
        <Heading type="heading" tone={isDim ? 'ember' : 'text'}>
          {title}
        </Heading>

        {body && <AppText tone={isDim ? 'ember' : 'quiet'}>{body}</AppText>}

        {children}

        <View style={styles.buttons}>
          {buttons.map(button => (
            <PillButton key={button.label} {...button} size="small" variant={isDim ? 'night' : button.variant} />
          ))}
        </View>
      </ScrollView>

      <DoubleTapGuard />
    </View>
  )
}
