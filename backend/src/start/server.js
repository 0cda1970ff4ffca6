import { once } from 'node:events';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import helmet from 'helmet';
import { AppModule } from './app.module.js';
import { ErrorFilter } from '../ground/contract/error.filter.js';
import { Connection } from '../ground/database/connection.js';
import { Database } from '../ground/database/database.js';
import { OperatorError } from '../ground/faults/operator-error.js';
import { socketAdapter } from './gateway/socket-adapter.js';
import { HttpAdapter } from './serving/http-adapter.js';
import { warnOfUntrustedProxy } from './serving/proxy-warning.js';
import { webApp } from './serving/web-app.js';
import { upgradeStoredData } from './upgrades.js';

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // A club on a local network has no HTTPS to upgrade to.
      upgradeInsecureRequests: null,
    },
  },
};

function neverCache(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Migrates and wires up the club, without listening. */
export async function openClub(settings) {
  const connection = await Connection.open(settings);
  await connection.migrate();
  const app = await NestFactory.create(
    AppModule.with(settings, connection),
    new HttpAdapter(),
    {
      // The command line reports a failed start itself, in one line.
      logger: false,
      bodyParser: false,
      rawBody: true,
      abortOnError: false,
    },
  );
  app.useLogger(new ConsoleLogger({ logLevels: ['error', 'warn'] }));
  app.set('trust proxy', settings.trustProxy).set('etag', false);
  app.use(warnOfUntrustedProxy());
  app.use(helmet(SECURITY_HEADERS));
  app.use(webApp(settings));
  app.use(neverCache);

  app.useBodyParser('json', { limit: 100_000 });
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(socketAdapter(app));

  return {
    app,
    async close() {
      await app.close();
      await connection.close();
    },
  };
}

export async function serveClub(settings) {
  const club = await openClub(settings);
  await upgradeStoredData(club.app.get(Database), settings);
  await club.app.init();
  const server = club.app.getHttpServer();

  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch ({ code }) {
    await club.close();
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${settings.port} is in use. Stop what uses it, or set PORT.`
        : `Cannot listen on HOST ${settings.host}, PORT ${settings.port} (${code}).`,
    );
  }
  // PORT=0 lets the system choose, and links need the port it chose.
  settings.port = server.address().port;
  return club;
}
