import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showSnack } from '@/components/ui/snackbar.store';
import { attempt } from '@/lib/actions';
import { installation } from '@/platform/installation';
import { useLocalValue } from '@/store/use-records';

export function useInstallation() {
  const { t } = useTranslation('install');
  const state = useStore(installation.state);
  const [wasOffered, setWasOffered] = useLocalValue<true>('install-offered');

  // Not an `attempt`, which would itself hold the reload back.
  async function update() {
    if (!(await installation.applyUpdate())) {
      showSnack({ tone: 'info', message: t('update.busy') });
    }
  }

  return {
    ...state,
    // The offer promises a start with no signal.
    isOfferDue:
      state.method !== 'installed' &&
      state.offlineCopy !== 'unsupported' &&
      !wasOffered,
    settleOffer: () => attempt(() => setWasOffered(true)),
    prompt: () => attempt(installation.promptToInstall),
    retrySaving: installation.keepOffline,
    update
  };
}
