import { Dependencies, Injectable } from '@nestjs/common';
import { orderBy } from 'es-toolkit/array';
import { isAdmin } from '../contract/access.js';
import { mapPage, pageSize, readPage, toPage } from '../contract/paging.js';
import { Database } from '../database/database.js';
import { invalid, notFound } from '../faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { RentalsService } from '../rentals/rentals.service.js';
import { Clock } from '../settings/clock.js';
import { Writes } from '../writes/writes.js';

const include = {
  asker: PERSON_COLUMNS,
  host: PERSON_COLUMNS,
  listing: { select: { title: true } },
};
const LATEST_FIRST = {
  key: 'lastMessageAt',
  direction: 'desc',
  isInstant: true,
};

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

function asSeenBy(member, conversation) {
  const { askerId, hostId, asker, host, askerUnread, hostUnread } =
    conversation;
  const isAsker = askerId === member.id;
  return {
    ...conversation,
    memberIds: hostId ? [askerId, hostId] : [askerId],
    other: isAsker ? host : asker,
    unreadCount: isAsker ? askerUnread : hostUnread,
  };
}

@Injectable()
@Dependencies(Database, Clock, ListingsService, RentalsService, Writes)
export class ConversationsService {
  constructor(db, clock, listings, rentals, writes) {
    this.db = db;
    this.clock = clock;
    this.listings = listings;
    this.rentals = rentals;
    this.writes = writes;
  }

  #open(member, parties) {
    return this.writes.by(member, async (tx) => {
      await tx.conversation.createMany({
        data: { ...parties, lastMessageAt: this.clock.now() },
        skipDuplicates: true,
      });
      return asSeenBy(
        member,
        await tx.conversation.findFirst({ where: parties, include }),
      );
    });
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
    const { listingId, borrowerId, lenderId } = await this.rentals.read(
      member,
      rentalId,
    );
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
    return this.#open(member, { listingId: null, askerId, hostId: null });
  }

  async read(member, id) {
    const conversation = await this.db.conversation.findUnique({
      where: { id },
      include,
    });
    return asSeenBy(member, requireParty(member, conversation));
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
    });
  }

  async countUnread({ id }) {
    const [{ unread }] = await this.db.$queryRaw`
      SELECT coalesce(sum(CASE "askerId" WHEN ${id}::uuid THEN "askerUnread" ELSE "hostUnread" END), 0)::integer AS unread
      FROM conversations
      WHERE ("askerId" = ${id}::uuid AND "askerUnread" > 0) OR ("hostId" = ${id}::uuid AND "hostUnread" > 0)`;
    return unread;
  }

  countWaitingSupport(admin) {
    return this.db.conversation.count({
      where: {
        hostId: null,
        askerId: { not: admin.id },
        hostUnread: { gt: 0 },
      },
    });
  }

  /** Blanks what she wrote, and leaves the other side's words. */
  async erase(tx, { id }) {
    await tx.message.updateMany({
      where: { senderId: id },
      data: { text: null, photoUrl: null },
    });
    await tx.conversation.updateMany({
      where: { OR: [{ askerId: id }, { hostId: id }] },
      data: { preview: null },
    });
  }
}
