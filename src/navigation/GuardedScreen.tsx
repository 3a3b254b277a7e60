import {ReactElement, ReactNode} from 'react'

import {useIsFocused} from '@react-navigation/native'

import {DoubleTapGuard} from '@components/DoubleTapGuard'

/** Mounts a `DoubleTapGuard` each time the screen gains focus. */
export const GuardedScreen = ({children}: {children: ReactNode}): ReactElement => (
  <>
    {children}

    {useIsFocused() && <DoubleTapGuard />}
  </>
)
