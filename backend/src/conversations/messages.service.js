import { Inject, Injectable } from '@nestjs/common';
import { mapPage, readPage } from '../ground/contract/paging.js';
import { isDuplicate } from '../ground/database/database-errors.js';
import { Database } from '../ground/database/database.js';
import { ADMINS, Publisher } from '../ground/publisher.js';
import { conflict, invalid } from '../ground/faults/refusals.js';
import { MediaService } from '../media/media.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { Clock } from '../ground/time/clock.js';
import { holdMember } from '../ground/writes/holds.js';
import { Writes } from '../ground/writes/writes.js';
import { OUT_OF_REACH, requireParty } from './conversations.service.js';
import { Message } from './dto/conversation.dto.js';

const LATEST_FIRST = { key: 'number', direction: 'desc', isUnique: true };

const previewOf = (text) => [...(text ?? 'Photo')].slice(0, 100).join('');

const audienceOf = ({ askerId, hostId }) => [askerId, hostId ?? ADMINS];

@Injectable()
export class MessagesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;

  async #conversation(member, id) {
    return requireParty(
      member,
      await this.db.conversation.findUnique({ where: { id } }),
    );
  }

  async list(member, conversationId, page) {
    const { hostId, askerId } = await this.#conversation(
      member,
      conversationId,
    );
    const isSupporting = !hostId && askerId !== member.id;
    const messages = await readPage(this.db.message, page, {
      where: { conversationId },
      include: { sender: isSupporting && PERSON_COLUMNS },
      order: LATEST_FIRST,
    });
    return mapPage(messages, (message) => ({
      ...message,
      senderName: message.sender?.displayName,
    }));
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
        const refusal =
          otherId && OUT_OF_REACH[(await holdMember(tx, otherId)).status];
        if (refusal) throw conflict(refusal);
        await this.media.requirePhotos(tx, 'photoUrl', [photoUrl], member.id);
        // The conversation's row lock numbers its messages in order, with no gap.
        const { messageCount: number } = await tx.conversation.update({
          where: { id: conversationId },
          data: {
            messageCount: { increment: 1 },
            [isAsker ? 'hostUnread' : 'askerUnread']: { increment: 1 },
            preview: previewOf(text),
            isWaiting: isAsker && !conversation.hostId,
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

  async markRead(member, { conversationId, upTo }) {
    const conversation = await this.#conversation(member, conversationId);
    const { askerId } = conversation;
    const isAsker = askerId === member.id;
    const readAt = this.clock.now();
    const count = await this.writes.by(member, async (tx) => {
      const read = await tx.message.updateMany({
        where: {
          conversationId,
          readAt: null,
          senderId: isAsker ? { not: askerId } : askerId,
          number: { lte: upTo ?? undefined },
        },
        data: { readAt },
      });
      await tx.conversation.updateMany({
        where: { id: conversationId },
        data: {
          [isAsker ? 'askerUnread' : 'hostUnread']: { decrement: read.count },
        },
      });
      return read.count;
    });
    if (count === 0) return;
    this.publisher.tell(audienceOf(conversation), 'message:read', {
      conversationId,
      readerId: member.id,
      readAt,
    });
  }
}
