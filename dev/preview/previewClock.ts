import type { SystemClock } from '@/services/system';
import { CLOCK_OFFSET_KEY } from './previewGlobals';

/** The real clock plus an offset that survives a reload. */
export class PreviewClock implements SystemClock {
  private offsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  getMonotonicMs(): number {
    return performance.now();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    localStorage.setItem(CLOCK_OFFSET_KEY, String(this.offsetMs));
  }

  reset(): void {
    this.advance(-this.offsetMs);
  }
}
