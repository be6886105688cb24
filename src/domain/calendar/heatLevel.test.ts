import { getHeatLevel } from './heatLevel';

describe('getHeatLevel', () => {
  it.each([
    [0, 1600, 0],
    [-5, 1600, 0],
    [1, 1600, 1],
    [100, 1600, 1],
    [101, 1600, 2],
    [400, 1600, 2],
    [401, 1600, 3],
    [900, 1600, 3],
    [901, 1600, 4],
    [1600, 1600, 4],
    [9000, 1600, 4],
    [1, 0, 4],
    [0, 0, 0],
  ])('gives a total of %i against a peak of %i level %i', (dayTotal, peakDayTotal, level) => {
    expect(getHeatLevel(dayTotal, peakDayTotal)).toBe(level);
  });
});
