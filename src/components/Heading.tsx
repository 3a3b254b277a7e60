import {ComponentProps, ReactElement} from 'react'

import {AppText} from './AppText'

export const Heading = (props: ComponentProps<typeof AppText>): ReactElement => (
  <AppText type="cardTitle" role="heading" {...props} />
)
