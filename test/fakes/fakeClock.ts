import { toLocalInstant, type IsoDate } from '@/domain/dates';
import type { Clock } from '@/services/system';

const MORNING_HOUR = 8;

/** Advances one millisecond per reading, so that records keep their creation order. */
export class FakeClock implements Clock {
  private timeMs = 0;

  constructor(date: IsoDate) {
    this.setDate(date);
  }

  now(): Date {
    this.timeMs += 1;
    return new Date(this.timeMs);
  }

  setDate(date: IsoDate, hour = MORNING_HOUR): void {
    this.timeMs = toLocalInstant(date, hour).getTime();
  }

  advance(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
