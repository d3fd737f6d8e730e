import { hash } from 'node:crypto';

/** The name of the seeded database that each test copies. Each checkout has its own. */
export const SEEDED_TEMPLATE = `flagfall_template_seeded_${hash('sha256', import.meta.url).slice(0, 8)}`;
