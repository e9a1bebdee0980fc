import { findOtherHalf } from '@shooting/domain/range-file/other-half';
import { RangeFileError } from '@shooting/domain/range-file/range-file-error';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import { useSuggestedGear } from '@/features/gear';
import type { ListedCard } from '@/features/import/hooks/use-range-file';
import { refusalText } from '@/features/import/range-file-words.utils';
import {
  findCardHolder,
  importCard
} from '@/features/import/range-import.repository';
import { ExplainedError, useAttempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useAccount } from '@/store/use-account';
import { useSessionSummaries } from '@/store/use-records';

function explained(error: unknown): never {
  throw error instanceof RangeFileError
    ? new ExplainedError(refusalText(error))
    : error;
}

export function useCardImport({ card, day: fileDay }: ListedCard) {
  const { t } = useTranslation('sessions');
  const catalogue = useCatalogue();
  const { store, user } = useAccount();
  const { timeZone } = useUserSettings();
  const navigation = useAppNavigation();
  const summaries = useSessionSummaries();
  const suggestGear = useSuggestedGear();
  const { run, busy } = useAttempt();
  const [known] = useState(() => findCardHolder(store, user.id, card));
  const [disciplineCode, setDisciplineCode] = useState(card.disciplineCode);
  const [day, setDay] = useState(fileDay);
  const [chosenGear, setGear] = useState<SessionGear>();
  const [isMatch, setIsMatch] = useState(card.isFinal);
  const [joins, setJoins] = useState(true);
  const [attention, setAttention] = useState(0);

  const code = known?.session?.disciplineCode ?? disciplineCode;
  const discipline = catalogue.find(code);
  const choices = discipline && { discipline, day, timeZone };
  const otherHalf =
    choices && !known ? findOtherHalf(card, choices, summaries) : undefined;
  const gear = chosenGear ?? suggestGear({ disciplineCode, day });

  async function confirm() {
    if (!choices) {
      setAttention(attention + 1);

      return;
    }

    await run(async () => {
      const { id, outcome } = await importCard(store, user.id, {
        ...choices,
        card,
        gear,
        isMatch,
        joinToId: joins ? otherHalf?.id : undefined
      }).catch(explained);

      navigation.replace('SessionDetail', { id });
      showSnack({
        tone: outcome === 'unchanged' ? 'info' : 'success',
        message: t(`import.outcome.${outcome}`)
      });
    }, t('failure.save'));
  }

  return {
    state: known ? (known.isDeleted ? 'deleted' : 'known') : 'new',
    discipline: {
      value: code,
      onChange: setDisciplineCode,
      error: !code && attention ? t('import.needsDiscipline') : undefined,
      attention
    },
    day: { value: day, onChange: setDay },
    gear: { value: gear, onChange: setGear },
    isMatch: { value: isMatch, onChange: setIsMatch },
    joins: { value: joins, onChange: setJoins },
    otherHalf,
    confirm,
    busy
  } as const;
}
