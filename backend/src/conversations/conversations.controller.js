import { Controller, Get, Inject, Post } from '@nestjs/common';
import { ApiExtraModels } from '@nestjs/swagger';
import { AdminsOnly } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { PageQuery } from '../ground/contract/paging.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { ConversationsService } from './conversations.service.js';
import {
  Conversation,
  ConversationDto,
  ConversationPage,
  MessageDto,
  MessagePage,
  SupportClosingDto,
  SupportQuery,
} from './dto/conversation.dto.js';
import { MessagesService } from './messages.service.js';

const Opens = () => Creates(Conversation, { status: 200 });

@Controller()
// Messages are sent over the socket, but the app takes their limits from OpenAPI.
@ApiExtraModels(MessageDto)
export class ConversationsController {
  @Inject(ConversationsService) conversations;
  @Inject(MessagesService) messages;

  @Post('conversations')
  @Takes(caller, body(ConversationDto))
  @Opens()
  openAboutListing(member, { listingId }) {
    return this.conversations.openAboutListing(member, listingId);
  }

  @Post('rentals/:id/conversation')
  @Takes(caller, pathId)
  @Opens()
  openAboutRental(member, id) {
    return this.conversations.openAboutRental(member, id);
  }

  @Post('conversations/support')
  @Takes(caller)
  @Opens()
  openWithSupport(member) {
    return this.conversations.openWithSupport(member);
  }

  @Post('admin/members/:id/conversation')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Opens()
  openWithMember(admin, id) {
    return this.conversations.openWithSupport(admin, id);
  }

  @Get('conversations')
  @Takes(caller, query(PageQuery))
  @Gives(ConversationPage)
  inbox(member, page) {
    return this.conversations.inbox(member, page);
  }

  @Get('conversations/:id')
  @Takes(caller, pathId)
  @Gives(Conversation)
  read(member, id) {
    return this.conversations.read(member, id);
  }

  @Get('conversations/:id/messages')
  @Takes(caller, pathId, query(PageQuery))
  @Gives(MessagePage)
  thread(member, id, page) {
    return this.messages.list(member, id, page);
  }

  @Get('admin/support')
  @AdminsOnly()
  @Takes(caller, query(SupportQuery))
  @Gives(ConversationPage)
  supportInbox(admin, page) {
    return this.conversations.supportInbox(admin, page);
  }

  @Post('admin/support/:id/close')
  @AdminsOnly()
  @Takes(caller, pathId, body(SupportClosingDto))
  @GivesNothing()
  closeSupport(admin, id, { upTo }) {
    return this.conversations.closeSupport(admin, id, upTo);
  }
}
