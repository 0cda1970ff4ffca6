import { Injectable } from '@nestjs/common';
import { throttle } from 'es-toolkit/function';

/** Stands for every admin wherever a member's id is taken. */
export const ADMINS = 'admins';

/** Tells members' open apps what has happened. A room is named by an id. */
@Injectable()
export class Publisher {
  #io;

  /** Tells admins that their badges have changed, at most once a second. */
  nudgeAdmins = throttle(() => this.tell([ADMINS], 'admin:update'), 1000);

  /** Until the gateway gives it a Socket.IO server, no one is listening. */
  deliverThrough(io) {
    this.#io = io;
  }

  tell(memberIds, event, payload) {
    this.#io?.to(memberIds).emit(event, payload);
  }

  tellEveryone(event) {
    this.#io?.emit(event);
  }

  /** Only on a PostgreSQL server are there others. */
  tellOtherProcesses(event) {
    this.#io?.serverSideEmit(event);
  }

  hearOtherProcesses(event, listener) {
    this.#io?.on(event, listener);
  }

  setRole({ id, role }) {
    this.#io?.in(id)[role === 'admin' ? 'socketsJoin' : 'socketsLeave'](ADMINS);
    this.tell([id], 'account:update');
  }

  disconnect(memberOrSessionId) {
    this.#io?.in(memberOrSessionId).disconnectSockets(true);
  }

  onModuleDestroy() {
    this.nudgeAdmins.cancel();
  }
}
