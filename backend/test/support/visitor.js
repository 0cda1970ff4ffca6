import request from 'supertest';

export const PASSWORD = 'silk and cashmere';

let serial = 0;

/** Someone calling the API, from a network address of her own. */
export class Visitor {
  constructor(url, { token, user, address } = {}) {
    serial += 1;
    this.url = url;
    this.token = token;
    this.user = user;
    this.id = user?.id;
    this.address = address ?? `198.18.${serial >> 8}.${serial & 255}`;
  }

  call(method, path) {
    const call = request(this.url)[method](path);
    call.set('X-Forwarded-For', this.address);
    return this.token ? call.auth(this.token, { type: 'bearer' }) : call;
  }

  get = (path, query = {}) => this.call('get', path).query(query);
  post = (path, body) => this.call('post', path).send(body);
  put = (path, body) => this.call('put', path).send(body);
  patch = (path, body) => this.call('patch', path).send(body);
  delete = (path, body) => this.call('delete', path).send(body);

  /** The body of a GET that must succeed. */
  read = (path, query) => bodyOf(this.get(path, query));

  /** The body of a POST that must succeed. */
  send = (path, body) => bodyOf(this.post(path, body));

  signUp = (code, fields) =>
    this.post('/auth/signup', signUpForm(code, fields));

  async invite(fields) {
    const { code } = await this.send('/invites');
    return joinWith(this.url, code, fields);
  }

  async readAll(path, query) {
    const items = [];
    let cursor;
    do {
      const page = await this.read(path, { ...query, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}

export async function bodyOf(call) {
  const { ok, status, body, req } = await call;
  if (!ok) throw new Error(`${req.path}: ${status} ${JSON.stringify(body)}`);
  return body;
}

export const newEmail = () =>
  `guest${(serial += 1)}.${process.pid}@example.com`;

export const signUpForm = (code, fields) => ({
  code,
  email: newEmail(),
  password: PASSWORD,
  displayName: `Guest ${serial}`,
  country: 'FR',
  ...fields,
});

export async function joinWith(url, code, fields) {
  return new Visitor(url, await bodyOf(new Visitor(url).signUp(code, fields)));
}

export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many replies had each status. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
