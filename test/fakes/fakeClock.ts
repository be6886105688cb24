import { toLocalInstant, type IsoDate } from '@/domain/dates';
import type { SystemClock } from '@/services/system';

const MORNING_HOUR = 8;

/** Advances one millisecond per reading, so that records keep their creation order. */
export class FakeClock implements SystemClock {
  private timeMs = 0;
  private monotonicMs = 0;

  constructor(date: IsoDate) {
    this.setDate(date);
  }

  now(): Date {
    this.timeMs += 1;
    return new Date(this.timeMs);
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  /** Sets the wall clock, as a user can. */
  setDate(date: IsoDate, hour = MORNING_HOUR): void {
    this.timeMs = toLocalInstant(date, hour).getTime();
  }

  advance(durationMs: number): void {
    this.timeMs += durationMs;
    this.monotonicMs += durationMs;
  }
}
