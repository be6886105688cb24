/** The heat level of each cell of the logo, row by row. Level 0 is an empty day. */
export const LOGO_HEAT_LEVELS = [
  [2, 0, 1],
  [0, 4, 3],
  [1, 2, 0],
] as const;
