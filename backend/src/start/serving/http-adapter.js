import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

function subclassOn(Base, prototype) {
  class Subclass extends Base {}
  Object.setPrototypeOf(Subclass.prototype, prototype);
  return Subclass;
}

/**
 * Express swaps the prototype of each request and response, which makes V8 drop
 * its fast paths for them. Here they are born with the prototype Express wants.
 */
export class HttpAdapter extends ExpressAdapter {
  initHttpServer() {
    const express = this.getInstance();
    const classes = {
      IncomingMessage: subclassOn(IncomingMessage, express.request),
      ServerResponse: subclassOn(ServerResponse, express.response),
    };
    express.request = classes.IncomingMessage.prototype;
    express.response = classes.ServerResponse.prototype;
    // Longer than a proxy's idle time, or the proxy reuses a closing connection.
    this.httpServer = createServer(
      { ...classes, keepAliveTimeout: 75_000 },
      express,
    );
  }
}
