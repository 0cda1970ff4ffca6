import { Catch, HttpException } from '@nestjs/common';
import {
  isDatabaseUnreachable,
  isOutOfSpace,
} from '../database/database-errors.js';
import { DISK_FULL } from '../database/disk-space.js';
import { logFault, logOutage } from '../faults/log-fault.js';
import { Refusal, unavailable } from '../faults/refusals.js';

const FRAMEWORK_REFUSALS = {
  400: [422, "We couldn't read that request. Check its format."],
  404: [404, "We couldn't find that page."],
  413: [413, 'That is too large. A form can be at most 100 kB.'],
  415: [422, "We couldn't read that request. Check its content type."],
};

export function toRefusal(error, doing) {
  if (error instanceof Refusal) return error;
  if (error instanceof HttpException && error.getStatus() < 500) {
    const known = FRAMEWORK_REFUSALS[error.getStatus()];
    return new Refusal(...(known ?? [error.getStatus(), error.message]));
  }
  if (isOutOfSpace(error)) {
    logOutage(DISK_FULL);
    return unavailable(
      'The club can save nothing more for now: the disk is full on its server. Try again later.',
    );
  }
  if (isDatabaseUnreachable(error)) {
    logOutage('The database is not answering.');
    return unavailable();
  }
  logFault(error, doing);
  return new Refusal(500, 'Something went wrong on our side. Try again.');
}

@Catch()
export class ErrorFilter {
  catch(error, host) {
    const request = host.switchToHttp().getRequest();
    const response = host.switchToHttp().getResponse();
    // The route's pattern, since its address can hold a code.
    const doing = `${request.method} ${request.route?.path}`;
    const refusal = toRefusal(error, doing);
    if (response.headersSent) return response.destroy();
    if (refusal.retryAfterSeconds) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    const { status, message, fields } = refusal;
    response.status(status).type('json').json({ message, fields });
  }
}

/** A socket event is refused in its acknowledgement. */
@Catch()
export class EventErrorFilter {
  catch(error, host) {
    const [, , acknowledge, event] = host.getArgs();
    const { message, status, fields } = toRefusal(error, event);
    acknowledge?.({ error: message, status, fields });
  }
}
