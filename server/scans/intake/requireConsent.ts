import { Refusal } from '../../errors.ts';

export function requireConsent(account: { consent: boolean } | undefined): void {
  if (!account?.consent) throw new Refusal('consent_required', 'Allow photo analysis to scan an outfit.');
}
