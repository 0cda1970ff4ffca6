import { Inject, Injectable } from '@nestjs/common';
import { isAdmin } from '../ground/contract/access.js';
import { Database } from '../ground/database/database.js';
import { after, Clock, DAY_MS } from '../ground/time/clock.js';
import { BrowsingService } from '../listings/browsing.service.js';
import { StoriesService } from '../stories/stories.service.js';
import { CollectionsService } from './collections.service.js';

const NEW_MEMBER_MS = 14 * DAY_MS;

/** All that Home shows, in one reply. */
@Injectable()
export class HomeService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(BrowsingService) browsing;
  @Inject(CollectionsService) collections;
  @Inject(StoriesService) stories;

  /** An admin has the club's codes and its opening steps instead. */
  async #welcome(member) {
    const isNew = member.createdAt > after(this.clock.now(), -NEW_MEMBER_MS);
    if (!isNew || isAdmin(member)) return null;
    const [welcome] = await this.db.rows`
      SELECT
        (SELECT "displayName" FROM users WHERE id = u."invitedBy" AND status = 'active') AS "inviterName",
        (SELECT count(*)::int FROM invite_codes WHERE "createdBy" = u.id AND origin = 'personal') AS "invitesMade",
        EXISTS (SELECT FROM listings WHERE "lenderId" = u.id AND status IN ('active', 'paused')) AS "hasListed"
      FROM users u WHERE id = ${member.id}::uuid`;
    return welcome;
  }

  async read(member) {
    const [collections, latest, stories, welcome] = await Promise.all([
      this.collections.onOffer(),
      this.browsing.latest(),
      this.stories.feed({ limit: 1 }),
      this.#welcome(member),
    ]);
    return { collections, ...latest, story: stories.items[0] ?? null, welcome };
  }
}
