/** A fixed seed keeps property tests repeatable. */
export const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 100 };
