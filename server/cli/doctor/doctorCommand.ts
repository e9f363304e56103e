import type { Command } from 'commander';
import type { CommandContext } from '../CommandContext.ts';
import type { DoctorOptions } from './examine.ts';
import { describeFindings, withoutSecrets } from './Finding.ts';

async function doctor(context: CommandContext, options: DoctorOptions & { json?: true }): Promise<void> {
  const { examine } = await import('./examine.ts');
  const checks = withoutSecrets(await examine(context, options), context.environment);
  const ok = checks.every(({ status }) => status !== 'failed');
  context.print(options.json ? JSON.stringify({ ok, checks }) : describeFindings(checks));
  if (!ok) context.fail();
}

export function doctorCommand(program: Command, context: CommandContext): void {
  program
    .command('doctor')
    .description('say whether the service will work with these settings, changing nothing')
    .option('--photo <file>', 'also scan this photo, with its time and tokens')
    .option('--link <url...>', 'also show what each post gives from this address')
    .option('--json', 'print the findings as one JSON object')
    .action((options) => doctor(context, options));
}
