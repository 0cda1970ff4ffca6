import { Dependencies, Injectable } from '@nestjs/common';
import { Settings } from './settings.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const after = (instant, ms) => new Date(instant.getTime() + ms);

/** The one source of time for every rule. */
@Injectable()
@Dependencies(Settings)
export class Clock {
  constructor({ timeZone }) {
    // Sweden writes dates as YYYY-MM-DD.
    this.dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  }

  now() {
    return new Date(Date.now());
  }

  /** The date in the club's time zone. */
  today() {
    return this.dayFormat.format(this.now());
  }
}
