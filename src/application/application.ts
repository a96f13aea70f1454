import type { Database } from '@/data/database';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';

/** The first argument of every operation in this directory. */
export type Application = { services: Services; database: Database; stores: Stores };
