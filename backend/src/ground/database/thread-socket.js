import { Duplex } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

/** What pg takes for a socket. It carries a whole statement to the database's thread in one message. */
export class ThreadSocket extends Duplex {
  #worker;
  #port;

  /** With no `worker`, connecting is refused. */
  constructor(worker) {
    super();
    this.#worker = worker;
  }

  connect() {
    if (!this.#worker) return this.destroy(new Error('Connection terminated'));
    const { port1, port2 } = new MessageChannel();
    this.#port = port1
      .on('message', ({ buffer }) => this.push(Buffer.from(buffer)))
      .on('close', () => this.destroy());
    this.#worker.postMessage(port2, [port2]);
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}

  ref() {}

  _read() {}

  _writev(writes, done) {
    this.#port.postMessage(
      new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk))),
    );
    done();
  }

  _final(done) {
    this.#port.close();
    done();
  }

  _destroy(error, done) {
    this.#port?.close();
    done(error);
  }
}
