import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import { copyDiscipline } from '@shooting/domain/disciplines/catalogue';
import { nameKey } from '@shooting/domain/gear/names';
import type { Entity } from '@shooting/domain/schemas/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  checkDisciplineDraft,
  toDisciplineDraft
} from '@/features/disciplines/discipline-form.domain';
import { shareMeasuredFaces } from '@/features/disciplines/discipline.repository';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';
import { useRecords, useSessionSummaries } from '@/store/use-records';

export type DisciplineForm = ReturnType<typeof useDisciplineForm>;

export function useDisciplineForm(
  edited: Entity<'disciplines'> | undefined,
  copiedCode: string | undefined
) {
  const { t } = useTranslation('disciplines');
  const store = useUserStore();
  const catalogue = useCatalogue();
  const names = useDisciplineNames();
  const navigation = useAppNavigation();
  const writes = useRecordWrites('disciplines');
  const [opened] = useState(edited);
  const source =
    opened ??
    copyDiscipline(catalogue.find(copiedCode) ?? DEFAULT_DISCIPLINE, '');
  const isTaken = (name: string) =>
    catalogue.all.some(
      ({ code }) =>
        code !== opened?.id && nameKey(names.discipline(code)) === nameKey(name)
    );

  const form = useForm({
    initial: toDisciplineDraft(source),
    check: draft => checkDisciplineDraft(draft, source),
    async onSubmit(value, refuse) {
      if (value.name !== opened?.name && isTaken(value.name)) {
        return refuse({ name: t('nameTaken') });
      }

      await shareMeasuredFaces(store, await writes.save(opened, value));
      navigation.goBack();
    }
  });

  return {
    ...form,
    source,
    field: (name: string) => ({
      ...form.field(name),
      value: form.draft[name] ?? ''
    })
  };
}

export function useIsDisciplineInUse(code: string): boolean {
  const { mainDiscipline } = useUserSettings();
  const users = [useSessionSummaries(), useRecords('goals')];

  return (
    users.some(each =>
      each.some(({ disciplineCode }) => disciplineCode === code)
    ) || code === mainDiscipline
  );
}
