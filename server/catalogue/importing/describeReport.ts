import type { Tally } from './applyFeed.ts';
import type { SkipCount, SkippedRow } from './Spool.ts';

export interface ImportReport extends Tally {
  rows: number;
  skipped: SkipCount[];
}

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

const describeExample = ({ row, value }: SkippedRow): string => `    row ${row}${value ? `: ${value}` : ''}`;

export const describeSkips = (skipped: SkipCount[]): string[] =>
  skipped.flatMap(({ reason, count, examples }) => [
    `  ${counted(count, 'row')} skipped: ${reason}`,
    ...examples.map(describeExample),
  ]);

export function describeReport(name: string, report: ImportReport): string {
  const { added, changed, gone, unchanged, rows, embedded, keptPictures } = report;
  const skipped = report.skipped.reduce((sum, { count }) => sum + count, 0);
  const lines = [
    `${name}: ${added} added, ${changed} changed, ${gone} gone, ${unchanged} unchanged, ${skipped} skipped ` +
      `(${counted(rows, 'row')} read, ${counted(embedded, 'picture')} embedded)`,
    ...describeSkips(report.skipped),
  ];
  if (keptPictures > 0)
    lines.push(`  Kept the old picture of ${counted(keptPictures, 'product')}: the new one failed`);
  return lines.join('\n');
}
