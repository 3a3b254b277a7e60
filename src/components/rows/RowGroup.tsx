import {Children, isValidElement, ReactElement, ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {surfaces} from '@styles/surfaces'

/** A card of rows with a line between them. */
export const RowGroup = ({children}: {children: ReactNode}): ReactElement => (
  <View style={[surfaces.card, styles.group]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <View key={row.key} style={index > 0 && surfaces.ruled}>
          {row}
        </View>
      ))}
  </View>
)

const styles = StyleSheet.create({group: {paddingVertical: 0}})
