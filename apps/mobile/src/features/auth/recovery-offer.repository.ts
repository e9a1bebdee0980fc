import { useAccountStore } from '@/store/account.store';

export const RECOVERY_OFFER = 'recovery-code-offered';

/** True once a code is made or the offer is turned down. */
export type RecoveryOffer = true | 'code-used' | 'code-voided' | undefined;

/** A sign-in or a new password brings fresh word of whether there is a code, so what this device noted is out of date. */
export async function reopenRecoveryOffer(
  offer?: Exclude<RecoveryOffer, true>
): Promise<void> {
  await useAccountStore
    .getState()
    .account?.store.local.set(RECOVERY_OFFER, offer);
}
