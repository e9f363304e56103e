import type { Choices } from '../../core/api/look.ts';
import { isLater, NO_CHOICES } from '../../core/choices.ts';
import type { Services } from '../services.ts';
import { isScan, type ScanKey } from './scanState.ts';
import { noSuchScan } from './scanSummary.ts';

/** Answers with the choices that stand: an offline phone's may arrive after another phone's later ones. */
export function storeChoices(
  { db, now }: Pick<Services, 'db' | 'now'>,
  key: ScanKey,
  sent: Partial<Choices>,
): Promise<Choices> {
  return db.transaction().execute(async (transaction) => {
    const { choices: stored } = await transaction
      .selectFrom('scan')
      .select('choices')
      .where(isScan(key))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchScan);
    const choices = { ...NO_CHOICES, changedAt: now().toISOString(), ...sent };
    if (stored && sent.changedAt && isLater(stored, choices)) return stored;
    await transaction
      .updateTable('scan')
      .set({ choices: JSON.stringify(choices) })
      .where(isScan(key))
      .execute();
    return choices;
  });
}
