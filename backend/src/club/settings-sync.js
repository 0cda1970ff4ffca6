import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import pLimit from 'p-limit';
import { isDatabaseUnreachable } from '../ground/database/database-errors.js';
import { Database, takeTurn } from '../ground/database/database.js';
import { logFault } from '../ground/faults/log-fault.js';
import { Publisher } from '../ground/publisher.js';
import { Settings } from '../ground/settings.js';
import { Clock, MINUTE_MS } from '../ground/time/clock.js';
import { redateDeadlines } from '../rentals/day-deadlines.js';
import { loadStored, readStored } from './stored-settings.js';

const CHANGED = 'club:update';

function noteFailure(error) {
  if (!isDatabaseUnreachable(error))
    logFault(error, "Reading the club's settings");
}

/** Keeps each process's copy of the settings current, so that no request has to read them. */
@Injectable()
export class SettingsSync {
  @Inject(Database) db;
  @Inject(Settings) settings;
  @Inject(Publisher) publisher;
  /** So that a slow read never replaces a later one. */
  #inTurn = pLimit(1);
  #deadlinesZone;

  onApplicationBootstrap() {
    this.#deadlinesZone = this.settings.timeZone;
    this.publisher.hearOtherProcesses(CHANGED, () =>
      this.#reload().catch(noteFailure),
    );
  }

  #reload() {
    return this.#inTurn(() => loadStored(this.db, this.settings));
  }

  async announce() {
    await this.#reload();
    if (!this.db.connection.isEmbedded)
      this.publisher.tellOtherProcesses(CHANGED);
    this.publisher.tellEveryone(CHANGED);
  }

  /** For a change whose event was lost, or that another process made at its start. */
  @Interval(MINUTE_MS)
  async catchUp() {
    const chosen = () => `${this.settings.currency} ${this.settings.timeZone}`;
    const before = chosen();
    try {
      await this.#reload();
      if (chosen() !== before) this.publisher.tellEveryone(CHANGED);
      await this.#redateStragglers();
    } catch (error) {
      noteFailure(error);
    }
  }

  /** This process may have set a deadline between a change of zone and hearing of it. */
  async #redateStragglers() {
    const { timeZone } = this.settings;
    if (timeZone === this.#deadlinesZone) return;
    await this.db.atomically(async (tx) => {
      await takeTurn(tx, 'club');
      await redateDeadlines(tx, new Clock(await readStored(tx)));
    });
    this.#deadlinesZone = timeZone;
  }
}
