/** A price as a share of the list price, in force from `daysAgo` on. */
type PriceStep = readonly [daysAgo: number, share: number];

const HISTORY_DAYS = 400;

/** Returns a generator of numbers in [0, 1) that depends only on `seed` (Park–Miller). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((seed + 1) * 2_654_435_761) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Changes every one to three weeks, between 88% and 100% of the list price. */
function createDrift(random: () => number, untilDaysAgo: number): PriceStep[] {
  const steps: PriceStep[] = [];
  let daysAgo = HISTORY_DAYS;
  while (daysAgo > untilDaysAgo) {
    steps.push([daysAgo, random() < 0.35 ? 1 : 0.88 + random() * 0.12]);
    daysAgo -= 7 + Math.floor(random() * 15);
  }
  return steps;
}

/** A sale today, which only a deeper sale `saleDaysAgo` undercuts. */
function createWindowLow(random: () => number, saleDaysAgo: number): PriceStep[] {
  const share = 0.74 + random() * 0.1;
  const drift = createDrift(random, 8).filter(([daysAgo]) => Math.abs(daysAgo - saleDaysAgo) > 6);
  return [
    ...drift,
    [saleDaysAgo + 3, share - 0.06],
    [saleDaysAgo - 3, 1],
    [1 + Math.floor(random() * 4), share],
  ];
}

const HISTORY_SHAPES: readonly ((random: () => number) => PriceStep[])[] = [
  // The yearly low.
  (random) => [...createDrift(random, 8), [Math.floor(random() * 5), 0.62 + random() * 0.18]],
  (random) => createWindowLow(random, 200),
  // The usual price.
  (random) => [...createDrift(random, 40), [34, 0.9], [12, 0.95]],
  (random) => createWindowLow(random, 78),
  // Raised before the sale.
  (random) => [...createDrift(random, 70), [60, 0.94], [16, 1.25], [3, 0.95]],
  (random) => createWindowLow(random, 48),
  // Higher than usual.
  (random) => [...createDrift(random, 25), [5 + Math.floor(random() * 15), 1.08]],
  // A slow decline.
  (random) =>
    [400, 320, 230, 150, 75, 9].map((daysAgo, index) => [
      daysAgo,
      1 - index * (0.04 + random() * 0.008),
    ]),
  // Never moved.
  () => [[HISTORY_DAYS, 1]],
  (random) => createWindowLow(random, 130),
  // Newly listed.
  () => [
    [9, 1],
    [2, 0.93],
  ],
];

/** Cycles through the shapes by `seed`. Returns the oldest step first. */
export function createPriceSteps(seed: number): PriceStep[] {
  const steps = HISTORY_SHAPES[seed % HISTORY_SHAPES.length]?.(createRandom(seed)) ?? [];
  return steps.sort(([leftDaysAgo], [rightDaysAgo]) => rightDaysAgo - leftDaysAgo);
}
