import { Controller, Get, Inject } from '@nestjs/common';
import { Public } from '../../ground/contract/access.js';
import { GivesNothing } from '../../ground/contract/replies.js';
import { Database } from '../../ground/database/database.js';
import { requireDiskSpace } from '../../ground/database/disk-space.js';
import { Settings } from '../../ground/settings.js';

@Controller('health')
export class HealthController {
  @Inject(Database) db;
  @Inject(Settings) settings;

  @Get()
  @Public()
  @GivesNothing()
  async check() {
    requireDiskSpace(this.settings.dataDir);
    await this.db.rows`SELECT 1`;
  }
}
