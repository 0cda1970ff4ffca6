import { Module } from '@nestjs/common';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';
import { UnusedUploads } from './unused-uploads.js';

@Module({
  controllers: [MediaController],
  providers: [MediaService, UnusedUploads],
  exports: [MediaService],
})
export class MediaModule {}
