import { Module } from '@nestjs/common';
import { ClubController } from '../club/club.controller.js';
import { adoptStoredSettings } from '../club/stored-settings.js';
import { Connection } from '../database/connection.js';
import { Database } from '../database/database.js';
import { EmbeddedUpkeep } from '../database/embedded-upkeep.js';
import { Publisher } from '../events/publisher.js';
import { RateLimits } from '../limits/rate-limits.js';
import { tokenKeyProvider } from '../secrets/token-key.js';
import { Tokens } from '../secrets/tokens.js';
import { Clock } from '../settings/clock.js';
import { Settings } from '../settings/settings.js';
import { Writes } from '../writes/writes.js';
import { HealthController } from './health.controller.js';

@Module({})
export class GroundModule {
  static with(settings, connection) {
    const shared = [
      {
        provide: Settings,
        inject: [Database],
        useFactory: (db) => adoptStoredSettings(db, settings),
      },
      { provide: Connection, useValue: connection },
      Database,
      Clock,
      RateLimits,
      Publisher,
      Tokens,
      tokenKeyProvider,
      Writes,
    ];
    return {
      module: GroundModule,
      global: true,
      controllers: [HealthController, ClubController],
      providers: [...shared, EmbeddedUpkeep],
      exports: shared,
    };
  }
}
