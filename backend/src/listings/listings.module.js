import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { BrowsingService } from './browsing.service.js';
import { ListingsController } from './listings.controller.js';
import { ListingsService } from './listings.service.js';

@Module({
  imports: [MediaModule],
  controllers: [ListingsController],
  providers: [ListingsService, BrowsingService],
  exports: [ListingsService, BrowsingService],
})
export class ListingsModule {}
