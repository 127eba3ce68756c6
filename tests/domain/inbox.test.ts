import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inboxRows, mergeLists, withMessage, withTally } from '@/domain/chat/inbox';

const at = (minute) => new Date(Date.UTC(2027, 0, 7, 5, minute)).toISOString();

function conversation(name, minute = null, { role = 'venue', unread = 0 } = {}): any {
  const lastMessageAt = minute === null ? null : at(minute);
  const lastMessage = lastMessageAt && {
    senderId: name,
    body: `At ${minute}`,
    sentAt: lastMessageAt,
  };
  return { id: name, driverId: 'me', contact: { name, role }, lastMessageAt, lastMessage, unread };
}

test('in whatever order lists and frames arrive, a conversation ends as it is on the server', () => {
  // Replies raise the count, and receipts lower it.
  const history = [
    [1, 1],
    [2, 2],
    [2, 1],
    [2, 0],
    [3, 1],
    [4, 2],
    [4, 1],
  ].map(([minute, unread]) => conversation('Mina', minute, { unread }));
  const arrivals = fc.shuffledSubarray(history, { minLength: history.length });
  fc.assert(
    fc.property(arrivals, fc.infiniteStream(fc.boolean()), (states, asList) => {
      const held = states.reduce(
        (known, state) =>
          asList.next().value
            ? mergeLists([known], [state])[0]
            : withTally(withMessage(known, state.lastMessage), state),
        conversation('Mina'),
      );
      expect(held).toEqual(history.at(-1));
    }),
    { seed: 4 },
  );
});

test('the dairy team comes first, then the latest, counting what is still to be sent', () => {
  const conversations = [
    ...[conversation('Recent', 30), conversation('Older', 20)],
    ...[conversation('Dispatch', null, { role: 'dairy' }), conversation('Ann'), conversation('Bo')],
  ];
  const payload = { conversationId: 'Bo', body: 'Outside', writtenAt: at(40), sentAt: null };
  const rows = inboxRows(conversations, [{ syncState: 'pending', payload } as never], {});

  expect(rows.map((row) => row.conversation.id)).toEqual([
    'Dispatch',
    'Bo',
    'Recent',
    'Older',
    'Ann',
  ]);
  expect(rows[1].last).toEqual({ body: 'Outside', at: at(40), mine: true, state: 'queued' });
});
