import { sql } from 'kysely';

/** For claims and problems. It is plain SQL because a partial index matches only a literal condition. */
export const IS_OPEN = sql`"endedAt" is null`;
