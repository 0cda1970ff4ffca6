import { Flag, Id, Text, Whole } from '../../ground/contract/fields.js';
import { PageQuery } from '../../ground/contract/paging.js';
import {
  arrayOf,
  flag,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { PhotoUrl } from '../../media/dto/media.dto.js';
import { Person } from '../../members/dto/member.dto.js';

export class ConversationDto {
  @Id('Piece')
  listingId;
}

export class SupportQuery extends PageQuery {
  @Flag('Waiting', { inQuery: true })
  waiting;
}

const UpTo = () =>
  Whole('Number', { min: 0, max: 2 ** 31 - 1, optional: true });

export class SupportClosingDto {
  // The latest message that she has seen.
  @UpTo()
  upTo;
}

class InConversation {
  @Id('Conversation')
  conversationId;
}

export class ReadReceiptDto extends InConversation {
  // The latest message that she has seen. Without it, all are read.
  @UpTo()
  upTo;
}

export class MessageDto extends InConversation {
  @Text('Message', { max: 2000, multiline: true, optional: true })
  text;

  @PhotoUrl('Photo')
  photoUrl;

  // Chosen by the sender. A repeat with the same one is stored once.
  @Text('Client id', { max: 64, optional: true })
  clientId;
}

export const Message = shape('Message', {
  id: uuid,
  conversationId: uuid,
  number: whole,
  senderId: uuid,
  // Given to admins in support, to show which of them replied.
  senderName: maybe(text),
  isFromClub: flag,
  clientId: maybe(text),
  text: maybe(text),
  photoUrl: maybe(text),
  sentAt: instant,
  readAt: maybe(instant),
});

export const MessagePage = pageOf(Message);

export const Conversation = shape('Conversation', {
  id: uuid,
  listingId: maybe(uuid),
  listing: maybe(shape('ListingTitle', { title: text })),
  askerId: uuid,
  memberIds: arrayOf(uuid),
  // Null when the other side is the club's support.
  other: maybe(Person),
  preview: maybe(text),
  messageCount: whole,
  unreadCount: whole,
  // The number of her first unread message. Lists leave it out.
  firstUnread: maybe(whole),
  // Why nothing can be sent, if so.
  closedBecause: maybe(text),
  isWaiting: flag,
  lastMessageAt: instant,
});

export const ConversationPage = pageOf(Conversation);
