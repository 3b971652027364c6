/** In points. The three layouts share them. */
export const metrics = {
  corner: 22,
  band: 30,
  bandText: 12,
  side: 12,
  top: 5,
  bottom: 8,
  columnGap: 14,
  cellGap: 5,
  lineGap: 1,
  stripeWidth: 3,
  stripeHeight: 12,
}
export type Metrics = typeof metrics
