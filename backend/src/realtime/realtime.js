import { Dependencies, Injectable } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import { throttle } from 'es-toolkit/function';
import { Server } from 'socket.io';
import { isAdmin } from '../common/access.js';
import { logFault } from '../common/error.filter.js';
import { Connection } from '../database/connection.js';

/** Stands for every admin wherever a member's id is taken. */
export const ADMINS = 'admins';

/** The adapter never gives back a listening connection that has dropped. */
const sharedWithAdapter = (pool) => ({
  query: (...query) => pool.query(...query),
  async connect() {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  },
});

/** Reaches members' sockets, in whichever process holds them. A room is named by an id. */
@Injectable()
@Dependencies(Connection)
export class Realtime {
  io = new Server({ serveClient: false, maxHttpBufferSize: 100_000 });

  /** Tells admins that their badges have changed, at most once a second. */
  nudgeAdmins = throttle(() => this.tell([ADMINS], 'admin:update'), 1000);

  constructor(connection) {
    this.connection = connection;
  }

  listenOn(httpServer) {
    const { isEmbedded, pool } = this.connection;
    if (!isEmbedded) {
      const errorHandler = (error) => logFault(error, 'Relaying an event');
      this.io.adapter(createAdapter(sharedWithAdapter(pool), { errorHandler }));
    }
    this.io.attach(httpServer);
  }

  admit(socket, member) {
    socket.join([
      member.id,
      member.sessionId,
      ...(isAdmin(member) ? [ADMINS] : []),
    ]);
  }

  tell(memberIds, event, payload) {
    this.io.to(memberIds).emit(event, payload);
  }

  promote(memberId) {
    this.io.in(memberId).socketsJoin(ADMINS);
  }

  disconnect(memberOrSessionId) {
    this.io.in(memberOrSessionId).disconnectSockets(true);
  }

  async beforeApplicationShutdown() {
    this.nudgeAdmins.cancel();
    if (this.io.engine) await this.io.close();
  }
}
