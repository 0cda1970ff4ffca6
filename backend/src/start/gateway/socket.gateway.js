import { Inject, UseFilters } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { SessionsService } from '../../auth/sessions.service.js';
import { isAdmin } from '../../ground/contract/access.js';
import { caller, payload, Takes } from '../../ground/contract/arguments.js';
import {
  EventErrorFilter,
  toRefusal,
} from '../../ground/contract/error.filter.js';
import {
  MessageDto,
  ReadReceiptDto,
} from '../../conversations/dto/conversation.dto.js';
import { MessagesService } from '../../conversations/messages.service.js';
import { Connection } from '../../ground/database/connection.js';
import { ADMINS, Publisher } from '../../ground/publisher.js';
import { logFault } from '../../ground/faults/log-fault.js';
import { MINUTE_MS } from '../../ground/time/clock.js';
import { relayEvents } from './socket-adapter.js';

const roomsOf = (member) => [
  member.id,
  member.sessionId,
  ...(isAdmin(member) ? [ADMINS] : []),
];

/** What comes in over a socket. It meets the same checks as an HTTP request. */
@WebSocketGateway({ serveClient: false, maxHttpBufferSize: 100_000 })
@UseFilters(EventErrorFilter)
export class SocketGateway {
  @Inject(Connection) connection;
  @Inject(Publisher) publisher;
  @Inject(SessionsService) sessions;
  @Inject(MessagesService) messages;

  afterInit(io) {
    this.io = io;
    const { isEmbedded, pool } = this.connection;
    if (!isEmbedded) relayEvents(io, pool);
    io.use((socket, next) => this.#authenticate(socket, next));
    this.publisher.deliverThrough(io);
  }

  handleConnection(socket) {
    socket.join(roomsOf(socket.user));
    // Her session may have ended between the handshake and joining its room.
    this.dropEndedSessions([socket]);
  }

  @SubscribeMessage('message:send')
  @Takes(caller, payload(MessageDto))
  async send(member, form) {
    return { message: await this.messages.send(member, form) };
  }

  @SubscribeMessage('message:read')
  @Takes(caller, payload(ReadReceiptDto))
  async markRead(member, receipt) {
    await this.messages.markRead(member, receipt);
    return {};
  }

  async #authenticate(socket, next) {
    try {
      socket.user = await this.sessions.memberWithToken(
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      const { message, status } = toRefusal(error, 'Opening a socket');
      next(Object.assign(new Error(message), { data: { status } }));
    }
  }

  /** Also catches a sign-out whose event was lost while the database was down. */
  @Interval(MINUTE_MS)
  async dropEndedSessions(sockets = [...this.io.sockets.sockets.values()]) {
    const sessionOf = (socket) => socket.user.sessionId;
    try {
      const open = await this.sessions.stillOpen(sockets.map(sessionOf));
      for (const socket of sockets) {
        if (!open.has(sessionOf(socket))) socket.disconnect(true);
      }
    } catch (error) {
      logFault(error, 'Checking sockets');
    }
  }
}
