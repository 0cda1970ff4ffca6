import { Module } from '@nestjs/common';
import { ClubController } from './club.controller.js';
import { ClubService } from './club.service.js';
import { HouseRulesService } from './house-rules.service.js';
import { SettingsSync } from './settings-sync.js';

@Module({
  controllers: [ClubController],
  providers: [ClubService, HouseRulesService, SettingsSync],
})
export class ClubModule {}
