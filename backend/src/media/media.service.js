import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { isAdmin } from '../contract/access.js';
import { afterCommit, Database } from '../database/database.js';
import { invalid, notFound, Refusal } from '../faults/refusals.js';
import { RateLimits } from '../limits/rate-limits.js';
import { Tokens } from '../secrets/tokens.js';
import { Clock } from '../settings/clock.js';
import { Settings } from '../settings/settings.js';
import { mediaIdIn, mediaUrl } from './media-urls.js';
import { PHOTO_TYPES, preparePhoto } from './photos.js';

const JPEG = 'image/jpeg';
const VIDEO_TYPES = [
  'video/mp4',
  'video/x-m4v',
  'video/quicktime',
  'video/webm',
];
const SUFFIXES = { photo: 'jpg', thumbnail: 'small.jpg', video: 'video' };

/** Where a rendition lies in the media folder. */
export const fileOf = (id, rendition) =>
  path.join(id.slice(0, 2), `${id}.${SUFFIXES[rendition]}`);

@Injectable()
@Dependencies(Database, Clock, Settings, RateLimits, Tokens)
export class MediaService {
  constructor(db, clock, settings, limits, tokens) {
    this.db = db;
    this.clock = clock;
    this.folder = settings.mediaDir;
    this.limits = limits;
    this.tokens = tokens;
  }

  async store(member, upload) {
    if (!upload) throw invalid('file', 'Choose a file to upload.');
    await this.limits.count('uploads', member.id);
    const { mime } = (await fileTypeFromBuffer(upload)) ?? {};
    if (PHOTO_TYPES.includes(mime))
      return this.#keep(member, JPEG, await preparePhoto(upload));
    if (isAdmin(member) && VIDEO_TYPES.includes(mime))
      return this.#keep(member, mime, { video: upload });
    const videos = isAdmin(member) ? ', or an MP4, MOV or WebM video' : '';
    throw invalid('file', `Choose a JPEG, PNG or WebP photo${videos}.`);
  }

  /** The files reach the disk before the row, so a row always has its files. */
  async #keep(member, contentType, renditions) {
    // Random, unlike other ids: only someone who was shown an address knows it.
    const id = randomUUID();
    for (const [rendition, bytes] of Object.entries(renditions)) {
      const file = path.join(this.folder, fileOf(id, rendition));
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, bytes, { flush: true });
    }
    await this.db.media.createMany({
      data: {
        id,
        ownerId: member.id,
        contentType,
        createdAt: this.clock.now(),
      },
    });
    return { id, url: mediaUrl(id) };
  }

  /** Refuses any of `urls` that is not a photo, or with `ownerId` not her upload. */
  async requirePhotos(field, urls, ownerId) {
    const ids = [...new Set((urls ?? []).filter(Boolean).map(mediaIdIn))];
    if (ids.length === 0) return;
    const found = await this.db.media.count({
      where: { id: { in: ids }, ownerId, contentType: JPEG },
    });
    if (found < ids.length)
      throw invalid(field, 'Use photos that you have uploaded.');
  }

  findVideo(id) {
    return this.db.media.findUnique({
      where: { id, contentType: { not: JPEG } },
    });
  }

  /** Video players cannot send a bearer token, so the address carries its own proof. */
  async signVideo(id) {
    if (!(await this.findVideo(id))) throw notFound('video');
    const signature = this.tokens.sign('video', id, { expiresIn: '15m' });
    return { url: `${mediaUrl(id)}/video?signature=${signature}` };
  }

  async openVideo(id, signature) {
    const video =
      this.tokens.subjectOf('video', signature) === id &&
      (await this.findVideo(id));
    if (!video) throw new Refusal(401, 'This video address has expired.');
    return video;
  }

  async eraseUploadsOf(tx, ownerId, keptUrls) {
    const where = { ownerId, id: { notIn: keptUrls.map(mediaIdIn) } };
    const files = (await tx.media.findMany({ where })).flatMap(({ id }) =>
      Object.keys(SUFFIXES).map((rendition) =>
        path.join(this.folder, fileOf(id, rendition)),
      ),
    );
    await tx.media.deleteMany({ where });
    afterCommit(tx, () =>
      Promise.all(files.map((file) => rm(file, { force: true }))),
    );
  }
}
