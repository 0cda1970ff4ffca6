import { Controller, Dependencies, Get } from '@nestjs/common';
import { Public } from '../contract/access.js';
import { GivesNothing } from '../contract/replies.js';
import { Database } from '../database/database.js';

@Controller('health')
@Dependencies(Database)
export class HealthController {
  constructor(db) {
    this.db = db;
  }

  @Get()
  @Public()
  @GivesNothing()
  async check() {
    await this.db.$queryRaw`SELECT 1`;
  }
}
