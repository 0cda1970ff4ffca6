import { Controller, Get, Inject } from '@nestjs/common';
import { Public } from '../../ground/contract/access.js';
import { GivesNothing } from '../../ground/contract/replies.js';
import { Database } from '../../ground/database/database.js';
import { DISK_FULL, isDiskFull } from '../../ground/database/disk-space.js';
import { logOutage } from '../../ground/faults/log-fault.js';
import { unavailable } from '../../ground/faults/refusals.js';
import { Settings } from '../../ground/settings.js';

@Controller('health')
export class HealthController {
  @Inject(Database) db;
  @Inject(Settings) settings;

  @Get()
  @Public()
  @GivesNothing()
  async check() {
    if (isDiskFull(this.settings.dataDir)) {
      logOutage(DISK_FULL);
      throw unavailable();
    }
    await this.db.rows`SELECT 1`;
  }
}
