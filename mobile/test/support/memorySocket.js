import { EventEmitter } from 'node:events';

/** Stands in for a Socket.IO client: the same events, and no network. */
class MemorySocket {
  incoming = new EventEmitter();
  /** What the app has emitted, as `[event, payload]`. */
  sent = [];
  connected = false;
  active = true;
  /** Gives the acknowledgement of an emit. A test may replace it. */
  answer = async (event, message) => ({ message });

  on = (event, listener) => this.incoming.on(event, listener);
  off = (event, listener) => this.incoming.off(event, listener);
  emit = (event, payload) => this.sent.push([event, payload]);
  timeout = () => this;
  connect = () => this.receive('connect');
  close = () => this.incoming.removeAllListeners();

  emitWithAck(event, payload) {
    this.emit(event, payload);
    return this.answer(event, payload);
  }

  /** Delivers an event as the server would. */
  receive(event, payload) {
    if (event === 'connect' || event === 'disconnect')
      this.connected = event === 'connect';
    this.incoming.emit(event, payload);
  }
}

export let latestSocket;

export function io() {
  latestSocket = new MemorySocket();
  return latestSocket;
}
