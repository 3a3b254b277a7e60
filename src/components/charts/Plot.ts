/** Maps data coordinates to chart coordinates. */
export interface Plot {
  /** Returns the centre of `column`. */
  toX: (column: number) => number
  toY: (value: number) => number
  columnWidth: number
  bottom: number
}

export interface ValueAxis {
  /** The values at the bottom and at the top. */
  domain: [number, number]
  ticks: number[]
  format: (value: number) => string
}
