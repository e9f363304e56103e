export type ScanTables = object;
