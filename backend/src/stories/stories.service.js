import { Inject, Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit/object';
import { NEWEST_FIRST, readPage } from '../ground/contract/paging.js';
import { Database, takeTurn } from '../ground/database/database.js';
import { invalid, notFound } from '../ground/faults/refusals.js';
import { mediaIdIn } from '../media/media-urls.js';
import { MediaService } from '../media/media.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { Clock } from '../ground/time/clock.js';
import { holdMember } from '../ground/writes/holds.js';
import { changesTo } from '../ground/writes/edits.js';
import { Writes } from '../ground/writes/writes.js';

const include = { member: PERSON_COLUMNS };
const IN_FEED = { publishedAt: { not: null }, member: { status: 'active' } };
const LATEST_FIRST = { key: 'publishedAt', direction: 'desc', isInstant: true };

@Injectable()
export class StoriesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  @Inject(Writes) writes;

  feed(page) {
    return readPage(this.db.story, page, {
      where: IN_FEED,
      include,
      order: LATEST_FIRST,
    });
  }

  listAll(page) {
    return readPage(this.db.story, page, { include, order: NEWEST_FIRST });
  }

  async read(id, where = IN_FEED, db = this.db) {
    const story = await db.story.findUnique({
      where: { ...where, id },
      include,
    });
    if (!story) throw notFound('story');
    return story;
  }

  async #columns(
    tx,
    { isPublished, photoUrls, videoId, ...form },
    publishedAt,
  ) {
    const { status } = await holdMember(tx, form.memberId);
    if (status !== 'active') throw notFound('member');
    await this.media.requirePhotos(tx, 'photoUrls', photoUrls);
    if (videoId && !(await this.media.findVideo(videoId, tx))) {
      throw invalid('videoId', 'Use a video that has been uploaded.');
    }
    return {
      ...form,
      photoUrls: photoUrls ?? [],
      videoId: videoId ?? null,
      publishedAt: isPublished ? (publishedAt ?? this.clock.now()) : null,
    };
  }

  create(admin, form) {
    return this.writes.by(admin, async (tx) =>
      tx.story.create({ data: await this.#columns(tx, form), include }),
    );
  }

  update(admin, id, edit) {
    return this.writes.by(admin, async (tx) => {
      await takeTurn(tx, 'stories');
      const { publishedAt, ...story } = await this.read(id, {}, tx);
      const form = {
        ...omit(story, ['id', 'member']),
        isPublished: Boolean(publishedAt),
        ...changesTo(story, edit),
      };
      return tx.story.update({
        where: { id },
        data: await this.#columns(tx, form, publishedAt),
        include,
      });
    });
  }

  async remove(admin, id) {
    await this.writes.by(admin, (tx) => tx.story.deleteMany({ where: { id } }));
  }

  erase(tx, { id }) {
    return tx.story.deleteMany({ where: { memberId: id } });
  }

  async mediaAbout(tx, { id }) {
    const stories = await tx.story.findMany({ where: { memberId: id } });
    return stories
      .flatMap(({ photoUrls, videoId }) => [
        ...photoUrls.map(mediaIdIn),
        videoId,
      ])
      .filter(Boolean);
  }
}
