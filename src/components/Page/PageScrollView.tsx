import {createContext, ReactElement, ReactNode, useCallback, useRef, useState} from 'react'
import {LayoutChangeEvent, ScrollView, View} from 'react-native'

import {layout} from '@styles/layout'
import {surfaces} from '@styles/surfaces'

import styles from './index.styled'

/** A text field passes its view on focus, and null on blur. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null)

interface Props {
  hasFooter: boolean
  children: ReactNode
}

/** Keeps the focused field visible when the keyboard opens, and draws a divider above the footer on overflow. */
export const PageScrollView = ({hasFooter, children}: Props): ReactElement => {
  const scrollView = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const focusedField = useRef<View>(null)
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const hasOverflow = contentHeight - surfaces.pageContent.paddingBottom > viewportHeight

  const setFocusedField = useCallback((field: View | null) => {
    focusedField.current = field
  }, [])

  const handleLayout = ({nativeEvent}: LayoutChangeEvent): void => {
    const {height} = nativeEvent.layout

    setViewportHeight(height)
    if (!content.current || height >= viewportHeight) return

    focusedField.current?.measureLayout(content.current, (_x, fieldTop, _width, fieldHeight) => {
      const spaceAbove = Math.max(0, height - fieldHeight)

      scrollView.current?.scrollTo({y: Math.max(0, fieldTop - spaceAbove), animated: false})
    })
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scrollView, hasFooter && hasOverflow && styles.divided]}
      contentContainerStyle={layout.grow}>
      <View ref={content} collapsable={false} style={surfaces.pageContent}>
        <FieldFocusContext value={setFocusedField}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  )
}
