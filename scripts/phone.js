// Serves the club on the local network and starts Expo beside it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { readEnvironment } from '../backend/dist/start/environment.js';

const root = path.join(import.meta.dirname, '..');
process.chdir(root);
const given = readEnvironment();
const port = given.PORT || '3000';
const localAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const server = spawn('backend/bin/peer-peer', {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    ...process.env,
    PUBLIC_URL:
      given.PUBLIC_URL || `http://${localAddress ?? '127.0.0.1'}:${port}`,
    HOST: '0.0.0.0',
  },
});
const expo = spawn(
  process.execPath,
  [path.join(root, 'node_modules/expo/bin/cli'), 'start', '--clear'],
  {
    cwd: path.join(root, 'mobile'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: port },
  },
);

server.on('exit', (code) => {
  process.exitCode = code;
  expo.kill();
});
expo.on('exit', () => server.kill());
