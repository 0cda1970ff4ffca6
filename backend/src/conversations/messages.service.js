import { Dependencies, Injectable } from '@nestjs/common';
import { readPage } from '../contract/paging.js';
import { isDuplicate } from '../database/database-errors.js';
import { Database } from '../database/database.js';
import { ADMINS, Publisher } from '../events/publisher.js';
import { conflict, invalid } from '../faults/refusals.js';
import { MediaService } from '../media/media.service.js';
import { Clock } from '../settings/clock.js';
import { holdMember } from '../writes/holds.js';
import { Writes } from '../writes/writes.js';
import { requireParty } from './conversations.service.js';
import { Message } from './dto/conversation.dto.js';

const LATEST_FIRST = { key: 'number', direction: 'desc', isUnique: true };

const previewOf = (text) => [...(text ?? 'Photo')].slice(0, 100).join('');

const audienceOf = ({ askerId, hostId }) => [askerId, hostId ?? ADMINS];

@Injectable()
@Dependencies(Database, Clock, MediaService, Publisher, Writes)
export class MessagesService {
  constructor(db, clock, media, publisher, writes) {
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.publisher = publisher;
    this.writes = writes;
  }

  async #conversation(member, id) {
    return requireParty(
      member,
      await this.db.conversation.findUnique({ where: { id } }),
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
    const isAsker = conversation.askerId === member.id;
    const otherId = isAsker ? conversation.hostId : conversation.askerId;
    const sentAt = this.clock.now();
    try {
      const stored = await this.writes.by(member, async (tx) => {
        if (otherId && (await holdMember(tx, otherId)).status === 'deleted') {
          throw conflict('This member has left the club.');
        }
        await this.media.requirePhotos(tx, 'photoUrl', [photoUrl], member.id);
        // The conversation's row lock numbers its messages in order, with no gap.
        const { messageCount: number } = await tx.conversation.update({
          where: { id: conversationId },
          data: {
            messageCount: { increment: 1 },
            [isAsker ? 'hostUnread' : 'askerUnread']: { increment: 1 },
            preview: previewOf(text),
            lastMessageAt: sentAt,
          },
        });
        return tx.message.create({
          data: {
            conversationId,
            number,
            senderId: member.id,
            clientId,
            text,
            photoUrl,
            sentAt,
          },
        });
      });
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
    const { count } = await this.writes.by(member, async (tx) => {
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
