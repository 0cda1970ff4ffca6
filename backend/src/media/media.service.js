import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit/math';
import { fileTypeFromBuffer } from 'file-type';
import { isAdmin } from '../ground/contract/access.js';
import { isDatabaseUnreachable } from '../ground/database/database-errors.js';
import {
  afterCommit,
  Database,
  empty,
  sql,
  takeTurn,
} from '../ground/database/database.js';
import { invalid, notFound, Refusal } from '../ground/faults/refusals.js';
import { Tokens } from '../ground/secrets/tokens.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import { fileOf, JPEG, RENDITIONS } from './media-files.js';
import { mediaIdIn, mediaUrl } from './media-urls.js';
import { PHOTO_TYPES, preparePhoto } from './photos.js';
import { IS_IN_USE } from './references.js';

const QUOTA_GB = 2;
const VIDEO_TYPES = [
  'video/mp4',
  'video/x-m4v',
  'video/quicktime',
  'video/webm',
];

@Injectable()
export class MediaService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(Tokens) tokens;
  @Inject(Writes) writes;

  get folder() {
    return this.settings.mediaDir;
  }

  async store(member, upload) {
    const { mime } = (await fileTypeFromBuffer(upload)) ?? {};
    if (PHOTO_TYPES.includes(mime))
      return this.#keep(member, JPEG, await preparePhoto(upload, mime));
    if (isAdmin(member) && VIDEO_TYPES.includes(mime))
      return this.#keep(member, mime, { video: upload });
    const videos = isAdmin(member) ? ', or an MP4, MOV or WebM video' : '';
    throw invalid('file', `Choose a JPEG, PNG, WebP or HEIC photo${videos}.`);
  }

  /** The files reach the disk before the row, so a row always has its files. */
  async #keep(member, contentType, renditions) {
    // Random, unlike other ids: only someone who was shown an address knows it.
    const id = randomUUID();
    const bytes = sumBy(Object.values(renditions), ({ length }) => length);
    try {
      for (const [rendition, content] of Object.entries(renditions)) {
        const file = path.join(this.folder, fileOf(id, rendition));
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, content, { flush: true });
      }
      return await this.writes.by(member, async (tx) => {
        await this.#requireRoom(tx, member, bytes);
        const createdAt = this.clock.now();
        await tx.media.create({
          data: {
            id,
            ownerId: member.id,
            contentType,
            bytes,
            createdAt,
            unusedSince: createdAt,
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

  async #requireRoom(tx, { id: ownerId }, bytes) {
    await takeTurn(tx, `uploads of ${ownerId}`);
    const [{ stored }] = await tx.rows`
      SELECT coalesce(sum(bytes), 0)::float8 AS stored FROM media WHERE "ownerId" = ${ownerId}::uuid`;
    if (stored + bytes > QUOTA_GB * 2 ** 30) {
      throw new Refusal(
        413,
        `Your uploads have reached ${QUOTA_GB} GB. Photos that you remove make room after a week.`,
      );
    }
  }

  async #removeFiles(ids) {
    for (const id of ids) {
      for (const rendition of RENDITIONS) {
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
    const found = await tx.rows`
      UPDATE media SET "unusedSince" = NULL WHERE id = ANY(${ids}::uuid[]) AND "contentType" = ${JPEG}
        ${ownerId ? sql`AND "ownerId" = ${ownerId}::uuid` : empty} RETURNING id`;
    if (found.length < ids.length)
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

  /** Erases the uploads that meet a condition, unless something refers to them. */
  async eraseIfUnused(tx, condition) {
    const erased =
      await tx.rows`DELETE FROM media m WHERE (${condition}) AND NOT ${IS_IN_USE} RETURNING id`;
    afterCommit(tx, () => this.#removeFiles(erased.map(({ id }) => id)));
  }
}
