import {ReactNode, useEffect, useState} from 'react'
import {StyleSheet, View} from 'react-native'

const GUARD_MS = 350

/** Blocks touches for `GUARD_MS` after mounting, so that the second tap of a double tap cannot hit a new view. */
export const DoubleTapGuard = (): ReactNode => {
  const [isActive, setIsActive] = useState(true)

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), GUARD_MS)

    return () => clearTimeout(timeout)
  }, [])

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
}
