import { Id, Text } from '../../contract/fields.js';
import {
  arrayOf,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../contract/replies.js';
import { PhotoUrl } from '../../media/dto/media.dto.js';
import { Person } from '../../members/dto/member.dto.js';

export class ConversationDto {
  @Id('Piece')
  listingId;
}

export class ReadReceiptDto {
  @Id('Conversation')
  conversationId;
}

export class MessageDto extends ReadReceiptDto {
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
  unreadCount: whole,
  lastMessageAt: instant,
});

export const ConversationPage = pageOf(Conversation);
