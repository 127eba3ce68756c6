import { Router } from 'express';
import { messageQuerySchema, readReceiptSchema } from '@/domain/chat/messages';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { ApiError } from '@/server/http/apiError';
import { idParamSchema, parseInput } from '@/server/http/input';
import { isOwnConversation, listConversations, markRead } from './conversations';
import { readMessages } from './messages';
import { serveSockets } from './sockets';

export function messagesFeature(dependencies: Dependencies): Feature {
  const { pool } = dependencies;
  const router = Router();

  router.get('/conversations', async (req, res) => {
    res.json({ conversations: await asDriver(pool, driverIdOf(req), listConversations) });
  });

  router.get('/conversations/:id/messages', async (req, res) => {
    const { id } = parseInput(idParamSchema, req.params);
    const query = parseInput(messageQuerySchema, req.query);
    const page = await asDriver(pool, driverIdOf(req), async (db) => {
      if (!(await isOwnConversation(db, id))) throw new ApiError('not_found');
      return readMessages(db, id, query);
    });
    res.json(page);
  });

  router.post('/conversations/:id/read', async (req, res) => {
    const { id } = parseInput(idParamSchema, req.params);
    const { upTo } = parseInput(readReceiptSchema, req.body);
    const tally = await asDriver(pool, driverIdOf(req), (db) => markRead(db, id, upTo));
    res.json({ conversationId: id, ...tally });
  });

  return { router, close: serveSockets(dependencies) };
}
