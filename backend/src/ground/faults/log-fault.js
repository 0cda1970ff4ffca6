import { Logger } from '@nestjs/common';
import { memoize } from 'es-toolkit/function';

const logger = new Logger('Server');

/** A database error's message can quote a code or a hash, so it is left out. */
export function logFault(error, doing) {
  const kind = [error?.name, error?.code, error?.meta?.modelName].join(' ');
  const mayQuoteData = /Prisma|Driver|^error$/.test(error?.name);
  const frames = error?.stack?.match(/^\s+at .*$/gm)?.join('\n');
  logger.error(`${doing}: ${mayQuoteData ? kind : error}`, frames);
}

/** Every request meets an outage, so its cause is logged only now and then. */
export const logOutage = memoize((cause) => {
  logger.error(cause);
  setTimeout(() => logOutage.cache.delete(cause), 60_000).unref();
});
