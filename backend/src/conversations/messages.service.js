import { Dependencies, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { readPage } from '../contract/paging.js';
import { isDuplicate } from '../database/database-errors.js';
import { Database } from '../database/database.js';
import { ADMINS, Publisher } from '../events/publisher.js';
import { conflict, invalid } from '../faults/refusals.js';
import { MediaService } from '../media/media.service.js';
import { Clock } from '../settings/clock.js';
import { requireParty } from './conversations.service.js';
import { Message } from './dto/conversation.dto.js';

const LATEST_FIRST = { key: 'number', direction: 'desc', isUnique: true };
const STATUS = { select: { status: true } };

const audienceOf = ({ askerId, hostId }) => [askerId, hostId ?? ADMINS];

@Injectable()
@Dependencies(Database, Clock, MediaService, Publisher)
export class MessagesService {
  constructor(db, clock, media, publisher) {
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.publisher = publisher;
  }

  async #conversation(member, id) {
    const include = { asker: STATUS, host: STATUS };
    return requireParty(
      member,
      await this.db.conversation.findUnique({ where: { id }, include }),
    );
  }

  async list(member, conversationId, page) {
    await this.#conversation(member, conversationId);
    return readPage(this.db.message, page, {
      where: { conversationId },
      order: LATEST_FIRST,
    });
  }

  async send(
    member,
    { conversationId, text = null, photoUrl = null, clientId = null },
  ) {
    if (!text && !photoUrl)
      throw invalid('text', 'Write a message or add a photo.');
    const conversation = await this.#conversation(member, conversationId);
    if (
      [conversation.asker, conversation.host].some(
        (party) => party?.status === 'deleted',
      )
    ) {
      throw conflict('This member has left the club.');
    }
    await this.media.requirePhotos('photoUrl', [photoUrl], member.id);
    const fromAsker = Number(conversation.askerId === member.id);
    const now = this.clock.now();
    try {
      // The conversation's row lock numbers its messages in order, with no gap.
      const [stored] = await this.db.direct.$queryRaw`
        WITH counted AS (
          UPDATE conversations SET "messageCount" = "messageCount" + 1,
            "hostUnread" = "hostUnread" + ${fromAsker}, "askerUnread" = "askerUnread" + ${1 - fromAsker},
            preview = left(${text ?? 'Photo'}, 100), "lastMessageAt" = ${now}
          WHERE id = ${conversationId}::uuid RETURNING id, "messageCount")
        INSERT INTO messages (id, "conversationId", number, "senderId", "clientId", text, "photoUrl", "sentAt")
        SELECT ${newId()}::uuid, id, "messageCount", ${member.id}::uuid, ${clientId}, ${text}, ${photoUrl}, ${now}::timestamptz
        FROM counted RETURNING *`;
      const message = Message.pick(stored);
      this.publisher.tell(audienceOf(conversation), 'message:new', message);
      return message;
    } catch (error) {
      if (!isDuplicate(error)) throw error;
      const where = { conversationId, senderId: member.id, clientId };
      return Message.pick(await this.db.message.findFirst({ where }));
    }
  }

  async markRead(member, conversationId) {
    const conversation = await this.#conversation(member, conversationId);
    const { askerId } = conversation;
    const isAsker = askerId === member.id;
    const readAt = this.clock.now();
    const { count } = await this.db.atomically(async (tx) => {
      await tx.conversation.updateMany({
        where: { id: conversationId },
        data: isAsker ? { askerUnread: 0 } : { hostUnread: 0 },
      });
      return tx.message.updateMany({
        where: {
          conversationId,
          readAt: null,
          senderId: isAsker ? { not: askerId } : askerId,
        },
        data: { readAt },
      });
    });
    if (count === 0) return;
    this.publisher.tell(audienceOf(conversation), 'message:read', {
      conversationId,
      readerId: member.id,
      readAt,
    });
  }
}
