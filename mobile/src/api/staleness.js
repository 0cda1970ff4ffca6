// What each write and each socket event makes stale. A read is named by its
// path, and `/*` adds all that lie under it. A write also lists what its
// refusal would show to be out of date.

const NOTHING = [];
const PIECES = ['/listings/*', '/closet/*', '/saved', '/home', '/bag'];
const BAG = ['/bag', '/badges'];
const BALANCE = ['/me', '/credits', '/payouts', '/bag'];
const CALENDAR = ['/days-off', '/listings/*'];
const ORDERS = ['/rentals/*', '/badges'];
const RENTALS = [...ORDERS, '/days-off', '/admin/rentals', '/admin/claims'];
const PAID_RENTALS = [...RENTALS, ...BALANCE];
const PAYOUTS = [...BALANCE, '/admin/payouts', '/badges'];
const INBOXES = ['/conversations', '/admin/support', '/badges'];
const THREADS = [...INBOXES, '/conversations/*'];
const ENQUIRIES = ['/admin/enquiries', '/badges'];
const DOOR = [...ENQUIRIES, '/admin/waitlist/*', '/admin/invites/*'];
const CODES = [...DOOR, '/invites', '/admin/members/*'];
const MEMBERS = [...ENQUIRIES, '/admin/members/*', '/members/*'];
const PROFILE = ['/me', '/members/*'];
const COLLECTIONS = ['/admin/collections', '/home'];
const STORIES = ['/admin/stories/*', '/stories/*', '/home'];
const REPORTS = ['/admin/reports', '/badges', '/listings/*'];
const CLUB = ['/club', '/rules', '/admin/*'];
const PRICES = [...CLUB, ...PAID_RENTALS, '/listings/*'];

export const STALE_AFTER_WRITE = {
  // These only read.
  'POST /invites/check': NOTHING,
  'POST /waitlist/status': NOTHING,
  'POST /auth/reset/check': NOTHING,
  'POST /admin/waitlist/(search|matches|export|import/layout)': NOTHING,

  'POST /waitlist(/correct)?': ['standing'],
  // Reading her standing again would have it remembered again.
  'POST /waitlist/(forget|leave)': NOTHING,
  'POST /enquiries': ENQUIRIES,
  'POST /auth/(signup|signin|signout|reset|password)': NOTHING,
  'POST /auth/email': PROFILE,
  'PATCH /me': PROFILE,
  'POST /me/delete': NOTHING,
  'POST /media': NOTHING,
  'POST /invites(/:id/revoke)?': CODES,

  '(POST|PATCH|DELETE) /listings(/:id)?': PIECES,
  'POST /listings/:id/report': REPORTS,
  '(PUT|DELETE) /saved/:id': ['/saved', '/listings/*'],
  '(POST|DELETE) /days-off(/:id)?': CALENDAR,
  'POST /bag': [...BAG, '/listings/*'],
  'DELETE /bag/:id': BAG,
  'POST /checkout': PAID_RENTALS,
  'POST /rentals/:id/seen': ORDERS,
  'POST /rentals/:id/(accept|decline|ship|receive|return|problem|claim)':
    RENTALS,
  'POST /rentals/:id/(cancel|confirm)': PAID_RENTALS,
  'POST /payouts': PAYOUTS,

  // An inbox lists a conversation only once it holds a message.
  'POST /conversations': ['/listings/*'],
  'POST /conversations/support': NOTHING,
  'POST /rentals/:id/conversation': ['/rentals/*'],
  'POST /admin/members/:id/conversation': ['/admin/members/*'],
  'POST /admin/support/:id/close': THREADS,

  'POST /admin/seen': ['/badges'],
  'PATCH /admin/club': PRICES,
  'POST /admin/invites(/revoke)?': CODES,
  'PATCH /admin/waitlist/:id': DOOR,
  'POST /admin/waitlist/(approve|approve-next|reject|reopen|delete)': DOOR,
  'POST /admin/waitlist/(told|untold|import|:id/link)': DOOR,
  'POST /admin/enquiries/:id/invite': DOOR,
  'POST /admin/enquiries/(close|:id/sent)': ENQUIRIES,
  'DELETE /admin/enquiries/:id': ENQUIRIES,
  'POST /admin/members/:id/(reset-link|promote)': MEMBERS,
  'POST /admin/members/:id/demote': [...MEMBERS, '/me'],
  'POST /admin/members/:id/(suspend|restore)': [
    ...MEMBERS,
    ...RENTALS,
    ...PIECES,
  ],
  'POST /admin/rentals/:id/(refund|complete|dismiss)': PAID_RENTALS,
  'POST /admin/claims/:id/(approve|reject)': PAID_RENTALS,
  'POST /admin/payouts/:id/(sent|failed)': PAYOUTS,
  'POST /admin/reports/:id/(dismiss|take-down)': REPORTS,
  '(POST|PATCH|DELETE) /admin/collections(/:id)?': COLLECTIONS,
  '(POST|PATCH|DELETE) /admin/stories(/:id)?': STORIES,
};

/** By status: she may have lost her role, or the club may have changed its currency. */
export const STALE_AFTER_REFUSAL = { 403: ['/me'], 409: ['/club'] };

export const STALE_AFTER_EVENT = {
  connect: [...THREADS, ...PAID_RENTALS, ...CLUB, '/invites'],
  'events:missed': ['/*'],
  // An open thread takes these two from the event itself.
  'message:new': INBOXES,
  'message:read': INBOXES,
  'conversation:update': THREADS,
  'rental:update': PAID_RENTALS,
  'listing:takenDown': PIECES,
  'invite:update': ['/invites'],
  'account:update': [...BALANCE, '/badges'],
  'club:update': PRICES,
  'admin:update': [...ORDERS, '/admin/*'],
};

/** For a request such as `PUT /saved/7`. The table's keys are regular expressions. */
export const staleAfterWrite = (request) =>
  Object.entries(STALE_AFTER_WRITE).find(([route]) =>
    new RegExp(`^${route.replace(':id', '[^/]+')}$`).test(request),
  )?.[1];

/** Credits move only as a rental begins or ends. */
const UNDER_WAY = ['accepted', 'shipped', 'received', 'claimed', 'returned'];

export const staleAfterEvent = (event, payload) =>
  event === 'rental:update' && UNDER_WAY.includes(payload.status)
    ? RENTALS
    : STALE_AFTER_EVENT[event];

export const isAmong = (reads, path) =>
  reads.some((read) =>
    read.endsWith('/*')
      ? `${path}/`.startsWith(read.slice(0, -1))
      : path === read,
  );
