import { send } from '@shooting/sync/client/http';
import { healthSchema } from '@shooting/sync/protocol/health';
import { resumeAccount } from '@/store/account-lifecycle';
import { useAccountStore } from '@/store/account.store';
import { fetchDirectly, saveServerAddress } from '@/store/server';

const CHECK_TIMEOUT_MS = 15_000;

/** Whether the address answers as this app's server. The request holds nothing of the user's. */
export function checkServer(url: string): Promise<boolean> {
  return send(
    { url, fetch: fetchDirectly },
    {
      method: 'GET',
      path: '/health',
      answer: healthSchema,
      timeoutMs: CHECK_TIMEOUT_MS
    }
  ).then(
    () => true,
    () => false
  );
}

export async function switchServer(address: string): Promise<void> {
  if (useAccountStore.getState().status !== 'signed-out') {
    throw new Error('The server can change only while nobody is signed in.');
  }

  saveServerAddress(address);
  // A build that had this address as its default may have left a sign-in.
  await resumeAccount();
}
