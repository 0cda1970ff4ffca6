import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { isAdmin } from '../contract/access.js';
import { isDatabaseUnreachable } from '../database/database-errors.js';
import { afterCommit, Database, empty, sql } from '../database/database.js';
import { invalid, notFound, Refusal } from '../faults/refusals.js';
import { RateLimits } from '../limits/rate-limits.js';
import { Tokens } from '../secrets/tokens.js';
import { Clock } from '../settings/clock.js';
import { Settings } from '../settings/settings.js';
import { Writes } from '../writes/writes.js';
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
@Dependencies(Database, Clock, Settings, RateLimits, Tokens, Writes)
export class MediaService {
  constructor(db, clock, settings, limits, tokens, writes) {
    this.db = db;
    this.clock = clock;
    this.folder = settings.mediaDir;
    this.limits = limits;
    this.tokens = tokens;
    this.writes = writes;
  }

  async store(member, upload) {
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
    try {
      return await this.writes.by(member, async (tx) => {
        await tx.media.create({
          data: {
            id,
            ownerId: member.id,
            contentType,
            createdAt: this.clock.now(),
          },
        });
        return { id, url: mediaUrl(id) };
      });
    } catch (error) {
      // After an outage, the row may have been committed all the same.
      if (!isDatabaseUnreachable(error)) await this.#removeFiles([id]);
      throw error;
    }
  }

  async #removeFiles(ids) {
    for (const id of ids) {
      for (const rendition of Object.keys(SUFFIXES)) {
        await rm(path.join(this.folder, fileOf(id, rendition)), {
          force: true,
        });
      }
    }
  }

  /** Refuses any of `urls` that is not a photo, or with `ownerId` not her upload. They stay until `tx` ends. */
  async requirePhotos(tx, field, urls, ownerId) {
    const ids = [...new Set((urls ?? []).filter(Boolean).map(mediaIdIn))];
    if (ids.length === 0) return;
    const found = await tx.$executeRaw`
      SELECT FROM media WHERE id = ANY(${ids}::uuid[]) AND "contentType" = ${JPEG}
        ${ownerId ? sql`AND "ownerId" = ${ownerId}::uuid` : empty}
      FOR KEY SHARE`;
    if (found < ids.length)
      throw invalid(field, 'Use photos that you have uploaded.');
  }

  findVideo(id, db = this.db) {
    return db.media.findUnique({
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
    const erased = await tx.media.findMany({ where });
    await tx.media.deleteMany({ where });
    afterCommit(tx, () => this.#removeFiles(erased.map(({ id }) => id)));
  }
}
