import { waitFor } from '@testing-library/react-native';
import express from 'express';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { type WebSocket, WebSocketServer } from 'ws';

import type { EventCredentials, LiveEvent } from '@/lib/api/schema';

import { clearRecords } from './records';
import { apiRouter } from './router';

const ROUTES_DIRECTORY = path.join(__dirname, 'routes');

const server = createServer(express().use(express.json(), apiRouter));
const eventServer = new WebSocketServer({ server, path: '/events' });
const subscribers = new Map<WebSocket, EventCredentials>();
let isReachable = true;

server.on('connection', (socket) => {
  if (!isReachable) socket.destroy();
});
// A pooled connection that one test closed would fail the first request of the next test.
server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));

eventServer.on('connection', (socket) => {
  socket.once('message', (message) => subscribers.set(socket, JSON.parse(String(message))));
  socket.once('close', () => subscribers.delete(socket));
});

function closeConnections() {
  server.closeAllConnections();
  eventServer.clients.forEach((socket) => socket.terminate());
  subscribers.clear();
}

/** Starts the in-memory API on a new loopback port, and returns its URL. */
export async function startApiServer() {
  for (const fileName of readdirSync(ROUTES_DIRECTORY))
    jest.requireActual(path.join(ROUTES_DIRECTORY, fileName));
  isReachable = true;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function stopApiServer() {
  server.close();
  closeConnections();
  await once(server, 'close');
  clearRecords();
}

/** While unreachable, the server drops every connection, as in airplane mode. */
export function setServerReachable(nextIsReachable: boolean) {
  isReachable = nextIsReachable;
  if (!isReachable) closeConnections();
}

/** Waits for the app to connect to `/events`, and returns the credentials that it sent. */
export async function waitForSubscriber() {
  await waitFor(() => expect(subscribers.size).toBeGreaterThan(0));
  return [...subscribers.values()].at(-1);
}

/** Sends a live event. `ready` is never sent unasked, because it refetches every query. */
export async function emitLiveEvent(event: LiveEvent) {
  await waitForSubscriber();
  subscribers.forEach((_, socket) => socket.send(JSON.stringify(event)));
}

export async function closeEventConnections(code: number) {
  await waitForSubscriber();
  subscribers.forEach((_, socket) => socket.close(code));
  subscribers.clear();
}
