import { CITY_ID_PATTERN } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { saveCity } from './cities.js';
import { listCities } from './queries.js';
import { cityInputSchema, citySchema } from './schemas.js';

const slugSchema = z.string().regex(CITY_ID_PATTERN, 'Use lower-case letters, digits and hyphens.');

export const cityRoutes = [
  {
    method: 'get',
    path: '/cities',
    summary: 'List the cities that a driver can register in',
    access: 'public',
    response: z.object({ cities: z.array(citySchema), isSmsEnabled: z.boolean() }),
    handle: async ({ db, smsGateway }) => ({
      cities: await listCities(db),
      isSmsEnabled: Boolean(smsGateway),
    }),
  },
  {
    method: 'put',
    path: '/dispatch/cities/:id',
    summary: 'Create or replace a city and its rates; an omitted option keeps its value',
    access: 'dispatch',
    params: z.object({ id: slugSchema }),
    body: cityInputSchema,
    response: z.object({ city: citySchema }),
    handle: async (context, { params, body }) => ({
      city: await saveCity(context, params.id, body),
    }),
  },
];
