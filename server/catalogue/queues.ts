import type { Queue } from 'pg-boss';

export const CATALOGUE_QUEUES: Queue[] = [];
