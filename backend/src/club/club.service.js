import { Inject, Injectable } from '@nestjs/common';
import { countries } from 'countries-list';
import { Database } from '../ground/database/database.js';
import { conflict } from '../ground/faults/refusals.js';
import { isCurrency, Settings } from '../ground/settings.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { hasPrices } from '../listings/pricing.js';
import { HouseRulesService } from './house-rules.service.js';
import { SettingsSync } from './settings-sync.js';
import { DEFAULTS, readStored, store } from './stored-settings.js';

const currencyIsFixed = (currency) =>
  conflict(
    `Pieces are already priced in ${currency}, so the currency cannot change.`,
    'currency',
  );

function clubOf(stored) {
  const club = { ...DEFAULTS, ...stored };
  return { ...club, today: new Clock(club).today() };
}

@Injectable()
export class ClubService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(Writes) writes;
  @Inject(HouseRulesService) rules;
  @Inject(SettingsSync) sync;

  /** From the database, as an app may hear of a change before this process does. */
  async describe() {
    return clubOf(await readStored(this.db));
  }

  async describeTo(admin) {
    const stored = await readStored(this.db);
    const [{ isOpened }] = await this.db.rows`
      SELECT EXISTS (SELECT FROM waitlist_entries)
        OR EXISTS (SELECT FROM users OFFSET 1) AS "isOpened"`;
    return {
      ...clubOf(stored),
      rules: (await this.rules.current()).text,
      isCurrencyFixed: Boolean(stored.currency) && (await hasPrices(this.db)),
      localCurrency: countries[admin.country]?.currency.find(isCurrency),
      givenCurrency: this.settings.givenCurrency,
      givenTimeZone: this.settings.givenTimeZone,
      confirmedAt: stored.confirmedAt ?? null,
      lastBackupAt: stored.lastBackupAt ?? null,
      isOpened,
      waitlistLink: `${this.settings.publicUrl}/waitlist`,
    };
  }

  async change(admin, { currency, timeZone, rules }) {
    const confirmedAt = (currency || timeZone) && this.clock.now().toJSON();
    await this.writes.by(admin, async (tx) => {
      await store(tx, { currency, timeZone, confirmedAt }, currencyIsFixed);
      if (rules) await this.rules.replace(tx, rules);
    });
    await this.sync.announce();
    return this.describeTo(admin);
  }
}
