import { actionSchema, addOptionalPosition } from '@flagfall/rules/schemas/tripActions.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { acknowledgeAlarm, raiseAlarm } from './alarms.js';
import { listAlarms } from './queries.js';
import { alarmSchema, alarmStateSchema, dispatchAlarmSchema } from './schemas.js';

export const alarmRoutes = [
  {
    method: 'post',
    path: '/sos',
    summary: 'Raise a silent alarm; a repeat returns it as it now stands',
    access: 'account',
    body: addOptionalPosition(actionSchema),
    response: z.object({ alarm: alarmSchema }),
    handle: async (context, { driver, body }) => ({
      alarm: await raiseAlarm(context, driver.id, body),
    }),
  },
  {
    method: 'get',
    path: '/dispatch/alarms',
    summary: 'List drivers’ alarms',
    access: 'dispatch',
    query: pageQuerySchema.extend({ state: alarmStateSchema.default('open') }),
    response: createPageSchema('alarms', dispatchAlarmSchema),
    handle: ({ db }, { query }) => listAlarms(db, query),
  },
  {
    method: 'post',
    path: '/dispatch/alarms/:id/acknowledge',
    summary: 'Show the driver, silently, that a person has seen the alarm',
    access: 'dispatch',
    params: idParamsSchema,
    response: z.object({ alarm: dispatchAlarmSchema }),
    handle: async (context, { params }) => ({ alarm: await acknowledgeAlarm(context, params.id) }),
  },
];
