import { Controller, Dependencies, Get } from '@nestjs/common';
import { Public } from '../contract/access.js';
import { GivesNothing } from '../contract/replies.js';
import { Database } from '../database/database.js';
import { DISK_FULL, isDiskFull } from '../database/disk-space.js';
import { logOutage } from '../faults/log-fault.js';
import { unavailable } from '../faults/refusals.js';
import { Settings } from '../settings/settings.js';

@Controller('health')
@Dependencies(Database, Settings)
export class HealthController {
  constructor(db, { dataDir }) {
    this.dataDir = dataDir;
    this.db = db;
  }

  @Get()
  @Public()
  @GivesNothing()
  async check() {
    if (isDiskFull(this.dataDir)) {
      logOutage(DISK_FULL);
      throw unavailable();
    }
    await this.db.$queryRaw`SELECT 1`;
  }
}
