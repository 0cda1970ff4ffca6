import { Dependencies, Injectable } from '@nestjs/common';
import { NEWEST_FIRST, readPage } from '../contract/paging.js';
import { Database } from '../database/database.js';
import { invalid, notFound } from '../faults/refusals.js';
import { mediaUrl } from '../media/media-urls.js';
import { MediaService } from '../media/media.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { MembersService } from '../members/members.service.js';
import { Clock } from '../settings/clock.js';

const include = { member: PERSON_COLUMNS };
const IN_FEED = { publishedAt: { not: null }, member: { status: 'active' } };
const LATEST_FIRST = { key: 'publishedAt', direction: 'desc', isInstant: true };

@Injectable()
@Dependencies(Database, Clock, MediaService, MembersService)
export class StoriesService {
  constructor(db, clock, media, members) {
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.members = members;
  }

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

  async read(id, where = IN_FEED) {
    const story = await this.db.story.findUnique({
      where: { ...where, id },
      include,
    });
    if (!story) throw notFound('story');
    return story;
  }

  async #columns({ isPublished, photoUrls, videoId, ...form }, publishedAt) {
    await this.members.readPerson(form.memberId);
    await this.media.requirePhotos('photoUrls', photoUrls);
    if (videoId && !(await this.media.findVideo(videoId))) {
      throw invalid('videoId', 'Use a video that has been uploaded.');
    }
    return {
      ...form,
      photoUrls: photoUrls ?? [],
      videoId: videoId ?? null,
      publishedAt: isPublished ? (publishedAt ?? this.clock.now()) : null,
    };
  }

  async create(form) {
    return this.db.story.create({ data: await this.#columns(form), include });
  }

  async replace(id, form) {
    const { publishedAt } = await this.read(id, {});
    return this.db.story.update({
      where: { id },
      data: await this.#columns(form, publishedAt),
      include,
    });
  }

  async remove(id) {
    await this.db.story.deleteMany({ where: { id } });
  }

  erase(tx, { id }) {
    return tx.story.deleteMany({ where: { memberId: id } });
  }

  async mediaInUse(tx) {
    const stories = await tx.story.findMany({
      select: { photoUrls: true, videoId: true },
    });
    return stories.flatMap(({ photoUrls, videoId }) =>
      videoId ? [...photoUrls, mediaUrl(videoId)] : photoUrls,
    );
  }
}
