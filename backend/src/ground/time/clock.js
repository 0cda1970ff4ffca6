import { TZDate } from '@date-fns/tz';
import { Dependencies, Injectable } from '@nestjs/common';
import { memoize } from 'es-toolkit/function';
import { Settings } from '../settings.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const after = (instant, ms) => new Date(instant.getTime() + ms);

// Sweden writes dates as YYYY-MM-DD.
const dayFormatIn = memoize(
  (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
);

/** The one source of time for every rule. */
@Injectable()
@Dependencies(Settings)
export class Clock {
  constructor(settings) {
    this.settings = settings;
  }

  now() {
    return new Date(Date.now());
  }

  /** The date in the club's time zone. */
  dayOf(instant) {
    return dayFormatIn(this.settings.timeZone).format(instant);
  }

  today() {
    return this.dayOf(this.now());
  }

  moment() {
    return { now: this.now(), today: this.today() };
  }

  /** The first instant after `day` in the club's time zone. */
  endOf(day) {
    const [year, month, date] = day.split('-').map(Number);
    return new Date(
      new TZDate(year, month - 1, date + 1, this.settings.timeZone).getTime(),
    );
  }
}
