import type { ApiClient } from '@shooting/sync/client/api-client';
import type { Grant } from '@shooting/sync/protocol/accounts';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { create } from 'zustand';
import type { DeviceStore } from '@/platform/storage.types';
import type { SyncRunner } from '@/store/sync-runner';

export interface OpenAccount {
  /** As the server described it at sign-in. */
  user: Grant['user'];
  device: DeviceStore;
  store: RecordStore;
  api: ApiClient;
  sync: SyncRunner;
}

/** The server ended the sign-in or deleted the account; or the user signed out, with all uploaded or with their store kept. */
export type LeaveReason = 'expired' | 'deleted' | 'uploaded' | 'kept';

export type AccountState = { account?: OpenAccount } & (
  | { status: 'opening' }
  | { status: 'signed-in'; account: OpenAccount }
  | {
      status: 'signed-out';
      ended?: { reason: LeaveReason; email: string };
    }
  /** Another browser tab has the store. `resumeAccount` takes it back. */
  | { status: 'displaced' }
  /** The device's store would not open. `resumeAccount` tries again. */
  | { status: 'failed'; error: unknown }
);

export const useAccountStore = create<AccountState>(() => ({
  status: 'opening'
}));
