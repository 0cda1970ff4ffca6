import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { jest } from '@jest/globals';
import { Logger } from '@nestjs/common';
import { noop } from 'es-toolkit/function';
import { useClub } from '../support/club.js';
import { listsOf } from '../support/lists.js';
import { picture, upload } from '../support/market.js';
import { atOnce } from '../support/visitor.js';

const club = useClub();

/** Sends the start of a file, and no more until told to. */
async function stall({ token }, path, bytes) {
  const request = httpRequest(club.url + path, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', noop);
  request.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
  );
  await new Promise((sent) => request.write(bytes.subarray(0, 100), sent));
  return {
    drop: () => request.destroy(),
    async finish() {
      request.write(bytes.subarray(100));
      const [reply] = await once(request.end('\r\n--edge--\r\n'), 'response');
      return reply.resume().statusCode;
    },
  };
}

test('stalled uploads hold up no others, can still finish, and leave nothing if dropped', async () => {
  const logged = jest.spyOn(Logger.prototype, 'error');
  const photo = await picture().jpeg().toBuffer();
  const list = Buffer.from('ada@example.com\n'.repeat(20));
  const members = await atOnce(8, () => club.newMember());
  const stalled = [
    ...(await atOnce(16, (n) => stall(members[n % 8], '/media', photo))),
    ...(await atOnce(2, () =>
      stall(club.admin, '/admin/waitlist/import', list),
    )),
  ];
  try {
    await upload(members[0], photo).expect(201);
    await upload(club.admin, photo).expect(201);
    expect((await listsOf(club).imported(list)).added).toBe(1);
    expect(await stalled[0].finish()).toBe(201);
  } finally {
    for (const { drop } of stalled) drop();
  }

  await upload(members[1], photo).expect(201);
  expect(await club.db.media.count()).toBe(4);
  expect(readdirSync(club.settings.dataDir).join()).not.toContain('upload');
  expect(logged).not.toHaveBeenCalled();
});
