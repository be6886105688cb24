/** The opacity of each cell of the logo's heat grid, row by row. The one opaque cell is the peak day. */
export const LOGO_CELL_OPACITIES = [
  [0.5, 0.14, 0.3],
  [0.14, 1, 0.72],
  [0.3, 0.5, 0.14],
] as const;
