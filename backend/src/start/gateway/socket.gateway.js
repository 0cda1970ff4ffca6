import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Interval } from '@nestjs/schedule';
import { SessionsService } from '../../auth/sessions.service.js';
import { isAdmin } from '../../ground/contract/access.js';
import { toRefusal } from '../../ground/contract/error.filter.js';
import { readInput } from '../../ground/contract/read-input.js';
import {
  MessageDto,
  ReadReceiptDto,
} from '../../conversations/dto/conversation.dto.js';
import { MessagesService } from '../../conversations/messages.service.js';
import { Connection } from '../../ground/database/connection.js';
import { ADMINS, Publisher } from '../../ground/publisher.js';
import { logFault } from '../../ground/faults/log-fault.js';
import { RateLimits } from '../../ground/limits/rate-limits.js';
import { MINUTE_MS } from '../../ground/time/clock.js';
import { openSocketServer } from './socket-server.js';

const MOST_WAITING = 200;
const FLOODED = {
  error: 'Too many messages at once. Wait a moment.',
  status: 429,
};

const roomsOf = (member) => [
  member.id,
  member.sessionId,
  ...(isAdmin(member) ? [ADMINS] : []),
];

/** What comes in over a socket. It meets the same checks as an HTTP request. */
@Injectable()
@Dependencies(
  HttpAdapterHost,
  Connection,
  Publisher,
  SessionsService,
  RateLimits,
  MessagesService,
)
export class SocketGateway {
  constructor(adapterHost, connection, publisher, sessions, limits, messages) {
    this.connection = connection;
    this.adapterHost = adapterHost;
    this.publisher = publisher;
    this.sessions = sessions;
    this.limits = limits;
    this.messages = messages;
  }

  onModuleInit() {
    this.io = openSocketServer(
      this.adapterHost.httpAdapter.getHttpServer(),
      this.connection,
    );
    this.publisher.deliverThrough(this.io);
    this.io.use((socket, next) => this.#authenticate(socket, next));
    this.io.on('connection', (socket) => {
      socket.join(roomsOf(socket.data.member));
      // Her session may have ended between the handshake and joining its room.
      this.dropEndedSessions([socket]);
      this.#answer(
        socket,
        'message:send',
        MessageDto,
        async (member, form) => ({
          message: await this.messages.send(member, form),
        }),
      );
      this.#answer(socket, 'message:read', ReadReceiptDto, (member, receipt) =>
        this.messages.markRead(member, receipt),
      );
    });
  }

  async beforeApplicationShutdown() {
    await this.io?.close();
  }

  async #authenticate(socket, next) {
    try {
      const member = await this.sessions.memberWithToken(
        socket.handshake.auth.token,
      );

      const { id, role, sessionId } = member;
      socket.data.member = { id, role, sessionId };
      next();
    } catch (error) {
      const { message, status } = toRefusal(error, 'Opening a socket');
      next(Object.assign(new Error(message), { data: { status } }));
    }
  }

  #answer(socket, event, Dto, handle) {
    const reply = async (payload) => {
      try {
        const { id, sessionId } = socket.data.member;
        await this.limits.count('socketEvents', id);
        const member = await this.sessions.memberOf(sessionId);

        return (await handle(member, readInput(Dto, payload))) ?? {};
      } catch (error) {
        const { message, status, fields } = toRefusal(error, event);
        return { error: message, status, fields };
      }
    };
    // One at a time, so that her messages are stored in the order she sent them.
    let turn = Promise.resolve();
    let waiting = 0;
    socket.on(event, (...args) => {
      const acknowledge =
        typeof args.at(-1) === 'function' ? args.pop() : undefined;
      if (waiting >= MOST_WAITING) return acknowledge?.(FLOODED);
      waiting += 1;
      turn = turn.then(async () => {
        const answer = await reply(args[0]);
        waiting -= 1;
        acknowledge?.(answer);
      });
    });
  }

  /** Also catches a sign-out whose event was lost while the database was down. */
  @Interval(MINUTE_MS)
  async dropEndedSessions(sockets = [...this.io.sockets.sockets.values()]) {
    const sessionOf = (socket) => socket.data.member.sessionId;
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
