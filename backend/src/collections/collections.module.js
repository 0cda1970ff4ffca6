import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { StoriesModule } from '../stories/stories.module.js';
import { CollectionsController } from './collections.controller.js';
import { CollectionsService } from './collections.service.js';
import { HomeService } from './home.service.js';

@Module({
  imports: [ListingsModule, StoriesModule],
  controllers: [CollectionsController],
  providers: [CollectionsService, HomeService],
})
export class CollectionsModule {}
