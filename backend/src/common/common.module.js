import { Module } from '@nestjs/common';
import { Connection } from '../database/connection.js';
import { Database } from '../database/database.js';
import { EmbeddedUpkeep } from '../database/embedded-upkeep.js';
import { Realtime } from '../realtime/realtime.js';
import { Clock } from './clock.js';
import { ClubController } from './club.controller.js';
import { HealthController } from './health.controller.js';
import { RateLimits } from './rate-limits.js';
import { Settings } from './settings.js';
import { tokenKeyProvider } from './token-key.js';
import { Tokens } from './tokens.js';

@Module({})
export class CommonModule {
  static with(settings, connection) {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Connection, useValue: connection },
      Database,
      Clock,
      RateLimits,
      Realtime,
      Tokens,
      tokenKeyProvider,
    ];
    return {
      module: CommonModule,
      global: true,
      controllers: [HealthController, ClubController],
      providers: [...shared, EmbeddedUpkeep],
      exports: shared,
    };
  }
}
