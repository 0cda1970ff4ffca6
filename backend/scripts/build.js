// Generates the Prisma client and compiles the decorators in src/ into dist/.
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformFile } from '@swc/core';

process.chdir(path.join(import.meta.dirname, '..'));

const prisma = createRequire(import.meta.url).resolve('prisma/build/index.js');
execFileSync(
  process.execPath,
  [prisma, 'generate', '--schema', 'prisma/schema'],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CHECKPOINT_DISABLE: '1',
      // Any existing file stops Prisma from downloading an engine it never runs.
      PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
    },
  },
);

await rm('dist', { recursive: true, force: true });
for (const file of await readdir('src', { recursive: true })) {
  if (!file.endsWith('.js')) continue;
  const { code } = await transformFile(path.join('src', file));
  const target = path.join('dist', file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, code);
}
