import { parseInput, Refusal } from '@flagfall/rules/refusals.js';
import { idSchema } from '@flagfall/rules/schemas/fields.js';
import { offerResponseSchema, outgoingMessageSchema } from '@flagfall/rules/schemas/trips.js';
import { TRIP_ACTIONS } from '@flagfall/rules/tripActions.js';
import * as z from 'zod';
import { sendDriverMessage } from '../../features/chat/messages.js';
import { messageSchema } from '../../features/chat/schemas.js';
import { acceptOffer, declineOffer } from '../../features/matching/responses.js';
import { recordPings } from '../../features/pings/pings.js';
import { pingRequestSchema } from '../../features/pings/schemas.js';
import { performTripAction } from '../../features/trips/driverActions.js';
import { tripSchema } from '../../features/trips/schemas.js';

export const MAX_FRAME_BYTES = 8192;

const frameSchema = z.object({ type: z.string(), data: z.looseObject({}).default({}) });
const pingFrameSchema = pingRequestSchema.extend({ id: idSchema });
const actionFrameSchema = z.object({
  id: idSchema,
  type: z.enum(Object.keys(TRIP_ACTIONS)),
  tripId: idSchema,
  body: z.unknown(),
});

// Each handler may return a frame to send in reply.
const FRAME_HANDLERS = {
  async 'pings.send'(context, { tokenHash }, data) {
    const input = parseInput(pingFrameSchema, data);
    const result = await recordPings(context, { tokenHash, transport: 'socket' }, input);
    const serverTime = context.clock.now().toISOString();
    return { type: 'pings.ack', data: { id: input.id, serverTime, ...result } };
  },

  async 'trip.action'(context, { driverId }, data) {
    const { id, type, tripId, body } = parseInput(actionFrameSchema, data);
    const action = { ...parseInput(TRIP_ACTIONS[type].bodySchema, body), type };
    const trip = await performTripAction(context, driverId, tripId, action, { skipsEvent: true });
    return { type: 'trip.ack', data: { id, trip: tripSchema.parse(trip) } };
  },

  async 'offer.accept'(context, { driverId }, data) {
    await acceptOffer(context, driverId, parseInput(offerResponseSchema, data).offerId);
  },

  async 'offer.decline'(context, { driverId }, data) {
    await declineOffer(context, driverId, parseInput(offerResponseSchema, data).offerId);
  },

  async 'message.send'(context, { driverId }, data) {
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

/** `session` is the sender's {driverId, tokenHash}. */
export function handleFrame(context, session, { type, data }) {
  if (!Object.hasOwn(FRAME_HANDLERS, type)) throw new Refusal('unknown_frame');
  return FRAME_HANDLERS[type](context, session, data);
}

/** Returns the ids in `frame` by which the app matches an error frame to its request. */
export function getCorrelationIds(frame) {
  const parseId = (value) => idSchema.safeParse(value).data;
  return { id: parseId(frame?.data.id), offerId: parseId(frame?.data.offerId) };
}
