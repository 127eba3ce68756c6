import { onTestFinished } from 'vitest';
import { unreadIn } from '@/domain/chat/inbox';
import { threadRows } from '@/domain/chat/thread';
import type { Device } from '@/services/device/types';
import { conversationOf, openSocket } from './chat';
import { createMorning } from './fixtures';
import { phoneForTest } from './phoneRig';
import type { TestServer } from './server';

async function morningWithContacts({ database: { pool } }: TestServer, stops = 2) {
  const morning = await createMorning(pool, { stops });
  const { driver, dairy, venues } = morning;
  return {
    ...morning,
    withDairy: await conversationOf(pool, driver, dairy.contactId),
    withVenue: await conversationOf(pool, driver, venues[0].contactId),
  };
}

/** A new driver with an HTTP client and a bare socket. */
export async function connectedDriver(server: TestServer) {
  const morning = await morningWithContacts(server);
  const token = await server.mintToken(morning.driver.id);
  const line = await openSocket(server, token);
  onTestFinished(() => line.socket.terminate());
  return { ...morning, token, line, client: server.client(token) };
}

/** A new driver's phone, with its conversations downloaded. `sockets` are all that it has dialled. */
export async function chattingPhone(server: TestServer, { stops = 2, ...parts } = {}) {
  const morning = await morningWithContacts(server, stops);
  const sockets: any[] = [];
  const watchSockets = (device: Device) => ({
    ...device,
    openSocket: (url: string) => sockets[sockets.push(device.openSocket(url)) - 1],
    ...parts,
  });
  const phone = await phoneForTest(server, watchSockets);
  await phone.signIn(morning.driver);
  await phone.driver.chat.retryNow();
  await phone.driver.chat.refresh();

  const chat = () => phone.driver.chat;
  const rowsIn = (id: string) =>
    threadRows(
      chat().threads.getState()?.get(id),
      chat()
        .outgoing.getState()
        .filter(({ payload }) => payload.conversationId === id),
      morning.driver.id,
    ).reverse();
  const find = (id: string) =>
    chat()
      .conversations.getState()!
      .find((known) => known.id === id)!;
  return {
    ...morning,
    phone,
    sockets,
    chat,
    /** Oldest first, as the Thread screen has them. */
    rowsIn,
    bodiesIn: (id: string) => rowsIn(id).map(({ body }) => body || 'photo'),
    unreadOf: (id: string) => unreadIn(find(id), chat().receipts.getState()),
  };
}
