import { milliseconds, type Duration } from 'date-fns';

/** Follows the system time plus an offset, until `setTime` stops it at an exact instant. */
export class TestClock {
  private fixedTime: Date | null = null;
  private offsetMs = 0;

  getTime(): Date {
    return new Date((this.fixedTime?.getTime() ?? Date.now()) + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.fixedTime = new Date(time);
    this.offsetMs = 0;
  }

  /** A negative duration moves the clock back. */
  advanceTime(duration: Duration): void {
    this.offsetMs += milliseconds(duration);
  }

  resetTime(): void {
    this.fixedTime = null;
    this.offsetMs = 0;
  }
}
