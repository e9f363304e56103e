import type { Queue } from 'pg-boss';

export const SCAN_QUEUES: Queue[] = [];
