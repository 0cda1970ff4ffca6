import { Module } from '@nestjs/common';
import { adoptStoredSettings } from '../../club/stored-settings.js';
import { Connection } from '../../ground/database/connection.js';
import { Database } from '../../ground/database/database.js';
import { EmbeddedUpkeep } from '../../ground/database/embedded-upkeep.js';
import { Publisher } from '../../ground/publisher.js';
import { RateLimits } from '../../ground/limits/rate-limits.js';
import { tokenKeyProvider } from '../../ground/secrets/token-key.js';
import { Tokens } from '../../ground/secrets/tokens.js';
import { Clock } from '../../ground/time/clock.js';
import { Settings } from '../../ground/settings.js';
import { Writes } from '../../ground/writes/writes.js';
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
      controllers: [HealthController],
      providers: [...shared, EmbeddedUpkeep],
      exports: shared,
    };
  }
}
