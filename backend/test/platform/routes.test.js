import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit/object';
import { jsonSchemaOf, routes } from '../support/api-routes.js';
import { useClub } from '../support/club.js';
import { exampleOf } from '../support/example-writes.js';

const club = useClub();

const PUBLIC = [
  'GET /health',
  'POST /invites/check',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/reset',
  'POST /waitlist',
  'POST /waitlist/status',
  'POST /waitlist/correct',
  'POST /waitlist/forget',
  'POST /waitlist/leave',
  'POST /auth/reset/check',
  'POST /enquiries',
  'GET /rules',
];

let member;
beforeAll(async () => {
  member = await club.newMember();
});

test('the OpenAPI file lists every route that the server answers', () => {
  const served = club.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(({ route }) => route)
    .map(({ route }) => {
      const method = Object.keys(route.methods)[0].toUpperCase();
      return `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`;
    });
  expect(served.sort()).toEqual(routes.map(({ name }) => name).sort());
});

test.each(routes)('$name describes its reply', ({ operation }) => {
  expect(Object.keys(operation.responses)).toEqual([
    expect.stringMatching(/^20/),
    'default',
  ]);
});

test.each(routes.filter(({ name }) => !PUBLIC.includes(name)))(
  '$name gives 401 without a valid token',
  async ({ method, path }) => {
    await club.visitor().call(method, path).expect(401);
    await club
      .visitor({ token: `${member.token}x` })
      .call(method, path)
      .expect(401);
  },
);

test.each(routes.filter(({ path }) => path.startsWith('/admin')))(
  '$name gives a member 403',
  ({ method, path }) => member.call(method, path).expect(403),
);

test.each(routes.filter(jsonSchemaOf))(
  '$name gives 422 naming each bad field',
  async (route) => {
    const { properties, required = [] } = jsonSchemaOf(route);
    const send = (body) =>
      club
        .visitor({ token: club.admin.token })
        .call(route.method, route.path)
        .set('Idempotency-Key', randomUUID())
        .type('json')
        .send(body);
    const fieldsRefusedIn = async (body) =>
      Object.keys((await send(body).expect(422)).body.fields).sort();
    const names = Object.keys(properties).sort();

    const tooLong = mapValues(properties, ({ maxLength = 0 }) =>
      'x'.repeat(Math.max(1000, maxLength) + 1),
    );
    expect(await fieldsRefusedIn(tooLong)).toEqual(names);
    for (const value of [{ constructor: 1 }, [[]], 1.5, 1e30]) {
      const body = Object.fromEntries(names.map((name) => [name, value]));
      expect(await fieldsRefusedIn(body)).toEqual(names);
    }
    if (required.length > 0) {
      expect(await fieldsRefusedIn({})).toEqual([...required].sort());
    }
    await send('{"cut off').expect(422);
    await send('[]').expect(422);
    await send(
      `{"${names[0]}":${'['.repeat(40_000)}${']'.repeat(40_000)}}`,
    ).expect(422);
    await send({ padding: 'x'.repeat(100_001) }).expect(413);
  },
);

test.each(routes.filter(({ takes }) => takes('cursor')))(
  '$name refuses a bad page',
  async ({ path }) => {
    await club.admin.get(path, { limit: 101 }).expect(422);
    await club.admin.get(path, { cursor: ['a', 'b'] }).expect(422);
    const { status } = await club.admin.get(path, {
      cursor: `9999999999999_${randomUUID()}`,
      q: '\0%\\',
    });
    expect([200, 404]).toContain(status);
  },
);

test.each(
  routes.filter(({ name, isPublic }) => name.includes('{') && !isPublic),
)('$name does not find an unknown or malformed id', async (route) => {
  const { send } =
    route.method === 'get'
      ? { send: ({ id }) => club.admin.get(route.pattern.replace('{id}', id)) }
      : await exampleOf(club, route);
  // Removing what is not there has the effect that was asked for.
  const expected = route.method === 'delete' ? [204, 404] : [404];
  for (const id of [randomUUID(), '%00x']) {
    expect(expected).toContain((await send({ id })).status);
  }
});

test('replies carry security headers', async () => {
  const { headers } = await club.visitor().get('/health').expect(204);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test.each(['/', '/waitlist', '/invite/K7MP4XQ9', '/sign-in', '/reset/abc'])(
  '%s leads to the app',
  (path) =>
    club.visitor().get(path).expect(302).expect('Location', `/app${path}`),
);

describe('a browser that asks for a page', () => {
  const open = (path, caller = club.visitor()) =>
    caller.get(path).set('Accept', 'text/html,*/*;q=0.8');

  test.each([
    '/bag',
    '/admin/waitlist?stage=told',
    '/pieces/1',
    '/apple',
    '//example.com',
  ])('is led from %s to the app', (path) =>
    open(path).expect(302).expect('Location', `/app${path}`),
  );

  test('changes no answer that a program gets', async () => {
    await open('/health').expect(204);
    await open('/bag', club.admin).expect(200);
    await open('/app/assets/gone.png').expect(404);
    await club.visitor().get('/bag').expect(401);
    await club.visitor().get('/invites').expect(401);
    await club.visitor().get('/apple').expect(404);
  });
});
