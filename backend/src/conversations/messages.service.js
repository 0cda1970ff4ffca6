import { Inject, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { mapPage, readPage } from '../ground/contract/paging.js';
import { isDuplicate } from '../ground/database/database-errors.js';
import {
  afterCommit,
  Database,
  raw,
  sql,
} from '../ground/database/database.js';
import { ADMINS, Publisher } from '../ground/publisher.js';
import { conflict, invalid } from '../ground/faults/refusals.js';
import { MediaService } from '../media/media.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import {
  ConversationsService,
  OUT_OF_REACH,
  requireParty,
  supportOf,
  unreadBy,
} from './conversations.service.js';
import { Message } from './dto/conversation.dto.js';

const LATEST_FIRST = { key: 'number', direction: 'desc', isUnique: true };

const previewOf = (text) => [...(text ?? 'Photo')].slice(0, 100).join('');

const audienceOf = ({ askerId, hostId }) => [askerId, hostId ?? ADMINS];

const isFromClub = ({ senderId }, { askerId, hostId }) =>
  !hostId && senderId !== askerId;

@Injectable()
export class MessagesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(ConversationsService) conversations;

  async #conversation(member, id) {
    const [conversation] = await this.db
      .rows`SELECT * FROM conversations WHERE id = ${id}::uuid`;
    return requireParty(member, conversation);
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
      isFromClub: isFromClub(message, { askerId, hostId }),
      senderName: message.sender?.displayName,
    }));
  }

  async #append(
    tx,
    sender,
    conversation,
    { text = null, photoUrl = null, clientId = null },
  ) {
    const isAsker = conversation.askerId === sender.id;
    const unread = raw(isAsker ? '"hostUnread"' : '"askerUnread"');
    // The conversation's row lock numbers its messages in order, with no gap.
    const [stored] = await tx.rows`
      WITH c AS (
        UPDATE conversations
        SET "messageCount" = "messageCount" + 1, ${unread} = ${unread} + 1, preview = ${previewOf(text)},
          "isWaiting" = ${isAsker && !conversation.hostId}, "lastMessageAt" = ${this.clock.now()}
        WHERE id = ${conversation.id}::uuid RETURNING *)
      INSERT INTO messages (id, "conversationId", number, "senderId", "clientId", text, "photoUrl", "sentAt")
      SELECT ${newId()}, id, "messageCount", ${sender.id}, ${clientId}, ${text}, ${photoUrl}, "lastMessageAt"
      FROM c RETURNING *`;
    const message = Message.pick({
      ...stored,
      isFromClub: isFromClub(stored, conversation),
    });
    afterCommit(tx, () =>
      this.publisher.tell(audienceOf(conversation), 'message:new', message),
    );
    return message;
  }

  async send(member, form) {
    const { conversationId, text, photoUrl, clientId } = form;
    if (!text && !photoUrl)
      throw invalid('text', 'Write a message or add a photo.');
    try {
      return await this.writes.by(member, async (tx) => {
        // The other member is held too, so that nothing reaches her after her deletion.
        const [conversation] = await tx.rows`
          SELECT id, "askerId", "hostId",
            (SELECT status FROM hold_member(CASE "askerId" WHEN ${member.id}::uuid THEN "hostId" ELSE "askerId" END))
          FROM conversations WHERE id = ${conversationId}::uuid`;
        const refusal = OUT_OF_REACH[requireParty(member, conversation).status];
        if (refusal) throw conflict(refusal);
        await this.media.requirePhotos(tx, 'photoUrl', [photoUrl], member.id);
        return this.#append(tx, member, conversation, form);
      });
    } catch (error) {
      // A repeat is answered as its first was, even if she can no longer be reached.
      const isRepeat = clientId && (isDuplicate(error) || error.status === 409);
      const where = { conversationId, senderId: member.id, clientId };
      const first = isRepeat && (await this.db.message.findFirst({ where }));
      if (!first) throw error;
      const conversation = await this.#conversation(member, conversationId);
      return Message.pick({
        ...first,
        isFromClub: isFromClub(first, conversation),
      });
    }
  }

  /** A notice from the club. It answers nothing, so a question of hers still waits. */
  async notify(tx, admin, memberId, text) {
    if (memberId === admin.id) return;
    const conversation = await this.conversations.between(
      tx,
      supportOf(memberId),
    );
    const [{ isWaiting }] = await tx.rows`
      SELECT "isWaiting" FROM conversations WHERE id = ${conversation.id}::uuid FOR NO KEY UPDATE`;
    await this.#append(tx, admin, conversation, { text });
    await tx.conversation.update({
      where: { id: conversation.id },
      data: { isWaiting },
    });
  }

  async markRead(member, { conversationId, upTo }) {
    const conversation = await this.#conversation(member, conversationId);
    const receipt = {
      conversationId,
      readerId: member.id,
      readAt: this.clock.now(),
      upTo: upTo ?? conversation.messageCount,
    };
    const changed = await this.writes.by(member, (tx) =>
      this.#setRead(
        tx,
        sql`${unreadBy(member, conversation)} AND number <= ${receipt.upTo}`,
        receipt.readAt,
      ),
    );
    if (changed.length > 0)
      this.publisher.tell(audienceOf(conversation), 'message:read', receipt);
  }

  /** Marks the unread messages that meet a condition, and lowers their conversations' counts. */
  #setRead(tx, condition, readAt) {
    const counted = (senderIs) =>
      sql`(SELECT count(*) FROM read WHERE "conversationId" = c.id AND "senderId" ${raw(senderIs)} c."askerId")`;
    return tx.rows`
      WITH read AS (
        UPDATE messages SET "readAt" = ${readAt} WHERE "readAt" IS NULL AND ${condition}
        RETURNING "conversationId", "senderId")
      UPDATE conversations c
      SET "askerUnread" = "askerUnread" - ${counted('<>')}, "hostUnread" = "hostUnread" - ${counted('=')}
      WHERE id = ANY(ARRAY(SELECT "conversationId" FROM read)) RETURNING id`;
  }

  /** Blanks what she wrote, and leaves the other side's words. */
  async erase(tx, { id }) {
    await this.#setRead(tx, sql`"senderId" = ${id}::uuid`, this.clock.now());
    await tx.rows`
      WITH hers AS (
        UPDATE messages SET text = NULL, "photoUrl" = NULL WHERE "senderId" = ${id}::uuid
        RETURNING "conversationId", number)
      UPDATE conversations SET preview = NULL WHERE (id, "messageCount") IN (SELECT * FROM hers)`;
    await tx.conversation.updateMany({
      where: { askerId: id },
      data: { isWaiting: false },
    });
    await this.conversations.announceStanding(tx, id);
  }
}
