import { Inject, Injectable } from '@nestjs/common';
import { Database, takeTurn } from '../ground/database/database.js';
import { Clock } from '../ground/time/clock.js';
import { FIRST_RULES } from './first-rules.js';

/** Every text is kept, since a member's row names the one that she accepted. */
@Injectable()
export class HouseRulesService {
  @Inject(Database) db;
  @Inject(Clock) clock;

  async onModuleInit() {
    await this.db.houseRules.createMany({
      data: { version: 1, text: FIRST_RULES, updatedAt: this.clock.now() },
      skipDuplicates: true,
    });
  }

  current(db = this.db) {
    return db.houseRules.findFirst({ orderBy: { version: 'desc' } });
  }

  async replace(tx, text) {
    await takeTurn(tx, 'club');
    const last = await this.current(tx);
    if (text === last.text) return;
    await tx.houseRules.create({
      data: { version: last.version + 1, text, updatedAt: this.clock.now() },
    });
  }
}
