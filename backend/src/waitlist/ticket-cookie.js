// Safari erases what a page stored after seven days away, but not a cookie that the server set.
import { Inject, Injectable, UseInterceptors } from '@nestjs/common';
import { parse } from 'cookie';
import { tap } from 'rxjs';
import { fromRequest } from '../ground/contract/arguments.js';
import { Settings } from '../ground/settings.js';
import { DAY_MS } from '../ground/time/clock.js';

const NAME = 'ticket';
const SCOPE = { path: '/waitlist', httpOnly: true, sameSite: 'lax' };
/** The most that browsers allow. */
const KEPT_MS = 400 * DAY_MS;

const ticketSentWith = (request) => parse(request.get('Cookie') ?? '')[NAME];

export const ticketCookie = fromRequest((request) => ({
  ticket: ticketSentWith(request),
  clear: () => request.res.clearCookie(NAME, SCOPE),
}));

@Injectable()
class TicketKeeper {
  @Inject(Settings) settings;

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    return next
      .handle()
      .pipe(tap(({ link }) => this.#keep(request, link?.split('#')[1])));
  }

  #keep(request, ticket) {
    // Were it set again, a reply still on its way could undo "Not you?".
    if (!ticket || ticket === ticketSentWith(request)) return;
    request.res.cookie(NAME, ticket, {
      ...SCOPE,
      maxAge: KEPT_MS,
      secure: this.settings.publicUrl.startsWith('https:'),
    });
  }
}

/** Keeps the ticket of the reply's private link. Written below `@Creates`, it sees a replayed reply too. */
export const KeepsTicket = () => UseInterceptors(TicketKeeper);
