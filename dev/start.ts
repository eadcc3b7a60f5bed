import { fork } from 'node:child_process';

import { config as loadEnvironmentFile } from 'dotenv';

loadEnvironmentFile({ path: '../.env', quiet: true });

const hasDatabase = Boolean(process.env.DATABASE_URL);
const serverPort = process.env.PORT || '3000';

const server = hasDatabase ? fork('server/index.ts', { env: { ...process.env, PORT: serverPort } }) : null;
if (!server) console.log('DATABASE_URL is not set, so barcode lookup and Community use sample data.');

// Expo needs the terminal itself for its QR code and key commands, so its output is not piped.
const expo = fork(require.resolve('expo/bin/cli'), ['start', ...process.argv.slice(2)], {
  execArgv: [],
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_DEV_SERVER_PORT: server ? serverPort : '',
  },
});

function stopAll(exitCode: number | null): void {
  process.exitCode ||= exitCode ?? 0;
  server?.kill();
  expo.kill();
}

server?.on('exit', stopAll);
expo.on('exit', stopAll);
process.on('SIGTERM', () => stopAll(0));
