import type { Queue } from 'pg-boss';

export const ACCOUNT_QUEUES: Queue[] = [];
