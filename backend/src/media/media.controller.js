import { Controller, Get, Inject, Post, UseInterceptors } from '@nestjs/common';
import { ApiQuery } from '@nestjs/swagger';
import { Public } from '../ground/contract/access.js';
import {
  caller,
  fromRequest,
  pathId,
  Takes,
} from '../ground/contract/arguments.js';
import {
  GivesFile,
  rawResponse,
  TakesFile,
  uploadedBytes,
} from '../ground/contract/files.js';
import { Gives } from '../ground/contract/replies.js';
import { notFound, Refusal } from '../ground/faults/refusals.js';
import { Creates } from '../ground/writes/creates.js';
import { MOST_UPLOAD_BYTES, Upload, VideoAddress } from './dto/media.dto.js';
import { fileOf } from './media-files.js';
import { MediaService } from './media.service.js';
import { UploadLimit } from './upload-limit.js';

/** A file never changes, but only its viewer's own device may keep it. */
const CACHING = {
  'Cache-Control': 'private, max-age=31536000, immutable',
  Vary: 'Authorization',
};

const signature = fromRequest((request) => request.query.signature);

function asRefusal(error) {
  if (error.status === 404) return notFound('file');
  // Such as a range beyond the file's end.
  return error.status < 500
    ? new Refusal(error.status, `${error.message}.`)
    : error;
}

@Controller('media')
export class MediaController {
  @Inject(MediaService) media;

  #send(response, file, headers = CACHING) {
    return new Promise((resolve, reject) =>
      response.sendFile(
        file,
        { root: this.media.folder, headers, cacheControl: false },
        (error) => {
          if (!error || response.headersSent || error.code === 'ECONNABORTED')
            resolve();
          else reject(asRefusal(error));
        },
      ),
    );
  }

  @Post()
  @Takes(caller, uploadedBytes)
  @Creates(Upload)
  @TakesFile('UploadDto', MOST_UPLOAD_BYTES)
  @UseInterceptors(UploadLimit)
  upload(member, bytes) {
    return this.media.store(member, bytes);
  }

  @Get(':id')
  @Takes(pathId, rawResponse)
  @GivesFile('image/jpeg')
  photo(id, response) {
    return this.#send(response, fileOf(id, 'photo'));
  }

  @Get(':id/thumbnail')
  @Takes(pathId, rawResponse)
  @GivesFile('image/jpeg')
  thumbnail(id, response) {
    return this.#send(response, fileOf(id, 'thumbnail'));
  }

  @Get(':id/address')
  @Takes(pathId)
  @Gives(VideoAddress)
  videoAddress(id) {
    return this.media.signVideo(id);
  }

  // Open to the guard only: the signature stands in for the token.
  @Get(':id/video')
  @Public()
  @ApiQuery({ name: 'signature', type: String })
  @Takes(pathId, signature, rawResponse)
  @GivesFile('video/*')
  async video(id, signed, response) {
    const { contentType } = await this.media.openVideo(id, signed);
    return this.#send(response, fileOf(id, 'video'), {
      'Content-Type': contentType,
    });
  }
}
