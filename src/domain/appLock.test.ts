import { shouldLock } from './appLock';

it.each([
  ['stays open after 59 s', 59_000, 59_000, false],
  ['locks after 60 s', 60_000, 60_000, true],
  ['locks when the device slept and the monotonic clock paused', 600_000, 5_000, true],
  ['locks when the wall clock was set back', -3_600_000, 5_000, true],
  ['locks when the wall clock was set back to hide the absence', 10_000, 300_000, true],
])('%s', (_title, wallMs, monotonicMs, expected) => {
  expect(shouldLock({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(expected);
});
