/** What crosses the socket: one JSON object a text frame, named by its `type`. */
import { z } from 'zod';
import { errorBodySchema } from '@/domain/errors';
import { idField, textField } from '@/domain/fields';
import { messageBodyField, messageSchema, tallySchema } from './messages';

export const SOCKET_PATH = '/ws';

const sendFrameSchema = z
  .object({
    type: z.literal('message.send'),
    conversationId: idField,
    clientId: idField,
    body: messageBodyField.default(''),
    photoPath: textField(255).min(1).nullish(),
  })
  .refine(({ body, photoPath }) => body || photoPath, 'Write a message or add a photo.');
export type SendFrame = z.infer<typeof sendFrameSchema>;

export const phoneFrameSchema = z.discriminatedUnion('type', [
  sendFrameSchema,
  z.object({ type: z.literal('ping') }),
]);
export type PhoneFrame = z.infer<typeof phoneFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  /** Whatever happens from now on comes over this socket. What came before must be fetched. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('message.new'),
    message: messageSchema,
    /** The time of the message before it, by which a phone knows that it has missed none. */
    previousSentAt: z.string().nullable(),
  }),
  z.object({ type: z.literal('message.ack'), clientId: z.string(), sentAt: z.string() }),
  tallySchema.extend({ type: z.literal('unread.update'), conversationId: z.string() }),
  /** `status` means what it does over HTTP. */
  errorBodySchema.extend({
    type: z.literal('error'),
    status: z.number(),
    clientId: z.string().optional(),
  }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** Undefined if it is not JSON. */
export function decodeFrame(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
