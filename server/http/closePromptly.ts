import type { Socket } from 'node:net';
import type { App } from './App.ts';

const SWEEP_MS = 50;
const GRACE_MS = 30_000;

/**
 * Node ends the connections that are idle at the moment of closing. It would wait out the keep-alive time for
 * one that finishes its request afterwards, and for one that was opened ahead and never used.
 */
export function closePromptly(app: App): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const deadline = Date.now() + GRACE_MS;
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
    }, SWEEP_MS);
    server.once('close', () => clearInterval(sweep));
  });
}
