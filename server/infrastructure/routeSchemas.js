import { idSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
export const emptyResponseSchema = z.object({});
