// Serves the club on the local network and starts Expo beside it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

const root = path.join(import.meta.dirname, '..');
const port = process.env.PORT ?? '3000';
const localAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const server = spawn('backend/bin/peer-peer', {
  cwd: root,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    PUBLIC_URL: `http://${localAddress ?? '127.0.0.1'}:${port}`,
    ...process.env,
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
