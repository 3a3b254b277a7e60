/** A rounded rectangle as path data, so that many can share one element. */
export const buildRoundedRectPath = (x: number, y: number, width: number, height: number, maxRadius = 6): string => {
  const radius = Math.min(maxRadius, width / 2, height / 2)
  const innerWidth = width - 2 * radius
  const innerHeight = height - 2 * radius
  const buildCorner = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`

  return (
    `M${x + radius} ${y}h${innerWidth}${buildCorner(1, 1)}v${innerHeight}${buildCorner(-1, 1)}` +
    `h${-innerWidth}${buildCorner(-1, -1)}v${-innerHeight}${buildCorner(1, -1)}z`
  )
}
