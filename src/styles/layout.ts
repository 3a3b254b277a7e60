import {StyleSheet} from 'react-native'

import {SPACE} from './metrics'

/** Shared flexbox layouts. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  stack: {gap: SPACE.sm},
  centre: {alignItems: 'center', justifyContent: 'center'},
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md},
  overlay: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md},
  baseline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md},
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md
  }
})
