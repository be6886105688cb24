/** Receives the finished share of the work, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;
