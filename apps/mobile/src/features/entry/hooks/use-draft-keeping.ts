import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showSnack } from '@/components/ui/snackbar.store';
import {
  dropKeptEntry,
  isUnsaved,
  keepEntry
} from '@/features/entry/session-entry.repository';
import type { EntryStore } from '@/features/entry/session-entry.store';
import { useLeaveGuard } from '@/lib/forms/use-leave-guard';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useUserStore } from '@/store/use-account';

/** Writes every change to the device. Call the result before leaving on Save or Cancel. */
export function useDraftKeeping(
  store: EntryStore['store'],
  editedId: string | undefined
): () => void {
  const { t } = useTranslation('sessions');
  const records = useUserStore();
  const navigation = useAppNavigation();
  const isFinished = useRef(false);
  const allowLeaving = useLeaveGuard(
    useStore(store, state => state.isKeepingFailed && isUnsaved(state))
  );

  useEffect(
    () =>
      store.subscribe((state, before) => {
        const report = (isKeepingFailed: boolean) => () =>
          store.setState({ isKeepingFailed });

        if (state.draft !== before.draft && !isFinished.current) {
          keepEntry(records, state).then(report(false), report(true));
        }
      }),
    [records, store]
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const state = store.getState();

        if (!isFinished.current && !state.isKeepingFailed && isUnsaved(state)) {
          showSnack({ tone: 'info', message: t('form.draftKept') });
        }
      }),
    [navigation, store, t]
  );

  return () => {
    isFinished.current = true;
    allowLeaving(true);
    // A draft that stays behind does no harm: it is offered again, or known as saved.
    dropKeptEntry(records, editedId).catch(console.warn);
  };
}
