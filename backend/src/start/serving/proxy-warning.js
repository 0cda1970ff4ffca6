import { Logger } from '@nestjs/common';

/** Behind a proxy that is not trusted, one guesser would use up everyone's limits. */
export function warnOfUntrustedProxy() {
  let hasWarned = false;
  return (request, response, next) => {
    const isForwarded = request.headers['x-forwarded-for'];
    if (!hasWarned && isForwarded && request.ips.length === 0) {
      hasWarned = true;
      new Logger('Server').warn(
        `${request.ip} forwarded a request, but TRUST_PROXY does not name it. ` +
          "If it is your proxy, add it, or all visitors share one address's limits.",
      );
    }
    next();
  };
}
