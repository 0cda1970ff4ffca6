import { Inject, Injectable } from '@nestjs/common';
import { orderBy } from 'es-toolkit/array';
import { isAdmin } from '../ground/contract/access.js';
import {
  countForBadge,
  mapPage,
  pageSize,
  readPage,
  toPage,
} from '../ground/contract/paging.js';
import { afterCommit, Database, sql } from '../ground/database/database.js';
import { ADMINS, Publisher } from '../ground/publisher.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { RentalsService } from '../rentals/rentals.service.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';

const PARTY = { select: { ...PERSON_COLUMNS.select, status: true } };

/** Why a member in each standing cannot be written to. */
export const OUT_OF_REACH = {
  suspended: 'This member cannot receive messages just now.',
  deleted: 'This member has left the club.',
};

const include = {
  asker: PARTY,
  host: PARTY,
  listing: { select: { title: true } },
};
const LATEST_FIRST = {
  key: 'lastMessageAt',
  direction: 'desc',
  isInstant: true,
};

export const supportOf = (askerId) => ({
  listingId: null,
  askerId,
  hostId: null,
});

/** Refuses anyone but its two members or, for support, an admin. */
export function requireParty(member, conversation) {
  const isParty =
    conversation &&
    (conversation.askerId === member.id ||
      (conversation.hostId
        ? conversation.hostId === member.id
        : isAdmin(member)));
  if (!isParty) throw notFound('conversation');
  return conversation;
}

/** The condition on a message that the other side sent and she has not read. */
export const unreadBy = (member, { id, askerId }) => sql`
  "conversationId" = ${id}::uuid AND "readAt" IS NULL
  AND ("senderId" = ${askerId}::uuid) <> ${askerId === member.id}`;

function asSeenBy(member, conversation) {
  const { askerId, hostId, asker, host, askerUnread, hostUnread } =
    conversation;
  const isAsker = askerId === member.id;
  const other = isAsker ? host : asker;
  return {
    ...conversation,
    closedBecause: OUT_OF_REACH[other?.status] ?? null,
    memberIds: hostId ? [askerId, hostId] : [askerId],
    other,
    unreadCount: isAsker ? askerUnread : hostUnread,
  };
}

@Injectable()
export class ConversationsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(ListingsService) listings;
  @Inject(RentalsService) rentals;
  @Inject(Writes) writes;
  @Inject(Publisher) publisher;

  async between(tx, parties) {
    await tx.conversation.createMany({
      data: { ...parties, lastMessageAt: this.clock.now() },
      skipDuplicates: true,
    });
    return tx.conversation.findFirst({ where: parties, include });
  }

  #open(member, parties) {
    return this.writes.by(member, async (tx) =>
      asSeenBy(member, await this.between(tx, parties)),
    );
  }

  async openAboutListing(member, listingId) {
    const { lenderId } = await this.listings.find(this.db, member, listingId);
    if (lenderId === member.id)
      throw invalid('listingId', 'This is your own piece.');
    return this.#open(member, {
      listingId,
      askerId: member.id,
      hostId: lenderId,
    });
  }

  async openAboutRental(member, rentalId) {
    const { listingId, borrowerId, lenderId, role } = await this.rentals.read(
      member,
      rentalId,
    );
    // An admin may open their rental, but not their conversation.
    if (role === 'admin') throw notFound('rental');
    return this.#open(member, {
      listingId,
      askerId: borrowerId,
      hostId: lenderId,
    });
  }

  /** An admin can open another member's. */
  async openWithSupport(member, askerId = member.id) {
    if (
      !(await this.db.user.count({
        where: { id: askerId, status: { not: 'deleted' } },
      }))
    )
      throw notFound('member');
    return this.#open(member, supportOf(askerId));
  }

  async read(member, id) {
    const conversation = await this.db.conversation.findUnique({
      where: { id },
      include,
    });
    const seen = asSeenBy(member, requireParty(member, conversation));
    if (seen.unreadCount === 0) return { ...seen, firstUnread: null };
    const [{ firstUnread }] = await this.db.rows`
      SELECT min(number) AS "firstUnread" FROM (
        SELECT number FROM messages WHERE ${unreadBy(member, conversation)} OFFSET 0) unread`;
    return { ...seen, firstUnread };
  }

  async #list(member, page, where) {
    const conversations = await readPage(this.db.conversation, page, {
      where: { ...where, messageCount: { gt: 0 } },
      include,
      order: LATEST_FIRST,
    });
    return mapPage(conversations, (conversation) =>
      asSeenBy(member, conversation),
    );
  }

  /** Each side has an index in this order, and the two together would need a sort of all. */
  async inbox(member, page) {
    const longer = { ...page, limit: pageSize(page) + 1 };
    const asked = await this.#list(member, longer, { askerId: member.id });
    const hosted = await this.#list(member, longer, { hostId: member.id });
    const rows = orderBy(
      [...asked.items, ...hosted.items],
      ['lastMessageAt', 'id'],
      ['desc'],
    );
    return toPage(rows, page, LATEST_FIRST);
  }

  supportInbox(admin, page) {
    return this.#list(admin, page, {
      hostId: null,
      askerId: { not: admin.id },
      ...(page.waiting && { isWaiting: true }),
    });
  }

  /** For a question that needs no answer. */
  closeSupport(admin, id, upTo) {
    return this.writes.by(admin, async (tx) => {
      const [closed] = await tx.conversation.updateManyAndReturn({
        where: { id, hostId: null },
        data: { isWaiting: false },
      });
      if (!closed) throw notFound('conversation');
      if (closed.messageCount > (upTo ?? Infinity))
        throw conflict('A new message has just come. Read it first.');
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
  }

  async countUnread({ id }) {
    const [{ unread }] = await this.db.rows`
      SELECT coalesce(sum(CASE "askerId" WHEN ${id}::uuid THEN "askerUnread" ELSE "hostUnread" END), 0)::integer AS unread
      FROM conversations
      WHERE ("askerId" = ${id}::uuid AND "askerUnread" > 0) OR ("hostId" = ${id}::uuid AND "hostUnread" > 0)`;
    return unread;
  }

  countWaitingSupport(admin) {
    return countForBadge(this.db.conversation, {
      isWaiting: true,
      askerId: { not: admin.id },
    });
  }

  /** Tells all who talk with her that she can no longer, or can again, be written to. */
  async announceStanding(tx, id) {
    const others = await tx.rows`
      SELECT "hostId" AS id FROM conversations WHERE "askerId" = ${id}::uuid
      UNION SELECT "askerId" FROM conversations WHERE "hostId" = ${id}::uuid`;
    const audience = [id, ...others.map((other) => other.id ?? ADMINS)];
    afterCommit(tx, () => this.publisher.tell(audience, 'conversation:update'));
  }
}
