import { z } from 'zod';
import { instantField, textField } from '@/domain/fields';
import { contactSchema } from '@/domain/model';

export const MESSAGE_MAX_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 100;

export const messageBodyField = textField(MESSAGE_MAX_LENGTH);

/** `sentAt` is the server's, and strictly increases within a conversation. */
export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  clientId: z.string().nullable(),
  body: z.string(),
  photoPath: z.string().nullable(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

/** How many of a conversation's messages, up to its last, the driver has yet to read. */
export const tallySchema = z.object({ lastMessageAt: z.string().nullable(), unread: z.number() });
export type Tally = z.infer<typeof tallySchema>;

const conversationSchema = tallySchema.extend({
  id: z.string(),
  dairyId: z.string(),
  driverId: z.string(),
  contactId: z.string(),
  contact: contactSchema.pick({ name: true, role: true, avatarUrl: true }),
  venueName: z.string().nullable(),
  lastMessage: messageSchema.pick({ senderId: true, body: true, sentAt: true }).nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** The answer to `GET /conversations`. */
export const conversationListSchema = z.object({ conversations: z.array(conversationSchema) });

/** The query of `GET /conversations/:id/messages`. With neither, it asks for the newest. */
export const messageQuerySchema = z
  .object({ after: instantField.optional(), before: instantField.optional() })
  .refine(({ after, before }) => !after || !before, 'Give either after or before, not both.');
export type MessageQuery = z.infer<typeof messageQuerySchema>;

/** Oldest first. `more` says that others lie beyond these, in the direction that was asked. */
export const messagePageSchema = z.object({ messages: z.array(messageSchema), more: z.boolean() });
export type MessagePage = z.infer<typeof messagePageSchema>;

/** The body of `POST /conversations/:id/read`. */
export const readReceiptSchema = z.object({ upTo: instantField });
