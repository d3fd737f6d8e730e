import { parseInput, Refusal } from '@flagfall/rules/refusals.js';
import { idSchema } from '@flagfall/rules/schemas/fields.js';
import { offerResponseSchema, outgoingMessageSchema } from '@flagfall/rules/schemas/trips.js';
import * as z from 'zod';
import { sendDriverMessage } from '../../features/chat/messages.js';
import { messageSchema } from '../../features/chat/schemas.js';
import { acceptOffer, declineOffer } from '../../features/matching/responses.js';

export const MAX_FRAME_BYTES = 8192;

const frameSchema = z.object({ type: z.string(), data: z.looseObject({}).default({}) });

// Each handler may return a frame to send in reply.
const FRAME_HANDLERS = {
  async 'offer.accept'(context, driverId, data) {
    await acceptOffer(context, driverId, parseInput(offerResponseSchema, data).offerId);
  },

  async 'offer.decline'(context, driverId, data) {
    await declineOffer(context, driverId, parseInput(offerResponseSchema, data).offerId);
  },

  async 'message.send'(context, driverId, data) {
    const input = parseInput(outgoingMessageSchema, data);
    const message = await sendDriverMessage(context, driverId, input);
    return { type: 'message.ack', data: messageSchema.parse(message) };
  },
};

export function parseFrame(buffer) {
  if (buffer.length > MAX_FRAME_BYTES) {
    throw new Refusal('too_large', { message: `A frame holds ${MAX_FRAME_BYTES} bytes at most.` });
  }
  let frame;
  try {
    frame = JSON.parse(buffer);
  } catch {
    throw new Refusal('malformed_request', { message: 'The frame isn’t valid JSON.' });
  }
  return parseInput(frameSchema, frame);
}

export function handleFrame(context, driverId, { type, data }) {
  if (!Object.hasOwn(FRAME_HANDLERS, type)) throw new Refusal('unknown_frame');
  return FRAME_HANDLERS[type](context, driverId, data);
}

/** Returns the ids in `frame` by which the app matches an error frame to its request. */
export function getCorrelationIds(frame) {
  const parseId = (value) => idSchema.safeParse(value).data;
  return { id: parseId(frame?.data.id), offerId: parseId(frame?.data.offerId) };
}
