import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import { useState } from 'react';
import { useAttempt } from '@/lib/actions';
import { openWhenSignedIn } from '@/lib/awaited-address';
import { signOut } from '@/store/account.actions';
import { saveSetting } from '@/store/settings';
import { useAccount } from '@/store/use-account';

export function useOnboarding() {
  const account = useAccount();
  const [discipline, setDiscipline] = useState(DEFAULT_DISCIPLINE.code);
  const [isAskingTargets, setIsAskingTargets] = useState(false);
  const { run, busy } = useAttempt();

  const finish = () =>
    run(() => saveSetting(account.store, 'mainDiscipline', discipline));

  return {
    discipline,
    setDiscipline,
    busy,
    finish,
    isAskingTargets,
    setIsAskingTargets,
    finishWithMaker(maker: string) {
      openWhenSignedIn(`/app/scoreboard/makers/${maker}`);

      return finish();
    },
    finishAndImport() {
      openWhenSignedIn('/app/sessions/import');

      return finish();
    },
    leave: () => run(() => signOut(account))
  };
}
