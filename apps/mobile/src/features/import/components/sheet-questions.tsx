import { listPermits } from '@shooting/domain/licences/limits';
import { ORDINARY_QUOTA } from '@shooting/domain/licences/quota-ledger';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { useLicenceText } from '@/features/gear';
import { DisciplineSelect } from '@/features/import/components/discipline-select';
import type { PurchaseLicences } from '@/features/import/hooks/use-purchase-licences';
import type { SheetPreviews } from '@/features/import/hooks/use-sheet-previews';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

interface DisciplineProps {
  previews: SheetPreviews;
  /** Names that were guessed are only there to be corrected. */
  areGuessed: boolean;
  attention: number;
}

export function DisciplineQuestions({
  previews,
  areGuessed,
  attention
}: DisciplineProps) {
  const { t } = useTranslation('imports');
  const disciplines = useDisciplineChoices();
  const questions = previews.questions.filter(
    ({ wasGuessed }) => wasGuessed === areGuessed
  );

  return (
    questions.length > 0 && (
      <Section
        title={t(areGuessed ? 'sheet.disciplines' : 'sheet.whichDiscipline')}
      >
        {questions.map(question => (
          <DisciplineSelect
            key={question.key}
            label={
              question.name
                ? t('sheet.quoted', { name: question.name.slice(0, 60) })
                : t('sheet.unnamed', { name: question.sheetTitle })
            }
            options={[
              ...disciplines,
              { value: null, label: t('sheet.leaveOut') }
            ]}
            value={question.code}
            attention={attention}
            onChange={code => previews.answer(question, code)}
          />
        ))}
      </Section>
    )
  );
}

interface LicenceProps {
  licences: PurchaseLicences;
  attention: number;
}

export function LicenceQuestions({ licences, attention }: LicenceProps) {
  const { t } = useTranslation('imports');
  const text = useLicenceText();
  const navigation = useAppNavigation();

  if (licences.lacksLicence) {
    return (
      <Notice
        message={t('licence.missing')}
        actions={[
          {
            label: t('licence.add'),
            onPress: () => navigation.navigate('LicenceForm')
          }
        ]}
      />
    );
  }

  return (
    licences.questions.length > 0 && (
      <Section title={t('licence.title')}>
        {licences.questions.map(({ name, licenceId }) => (
          <SelectField<string | null>
            key={name}
            label={t('sheet.quoted', { name })}
            options={[
              ...licences.licences.map(licence => ({
                value: licence.id,
                label: text.className(licence),
                detail: licence.number
              })),
              { value: null, label: t('licence.none') }
            ]}
            value={licenceId}
            error={
              licenceId === undefined && attention > 0
                ? t('licence.needed')
                : undefined
            }
            attention={licenceId === undefined ? attention : 0}
            onChange={chosen => licences.answer(name, chosen)}
          />
        ))}
      </Section>
    )
  );
}

/** For the permits that a sheet names and its licence lacks. */
export function PermitQuestions({ licences, attention }: LicenceProps) {
  const { t } = useTranslation('imports');
  const text = useLicenceText();
  const navigation = useAppNavigation();
  const [first] = licences.permitQuestions;

  return (
    first && (
      <Section title={t('permit.title')}>
        {licences.permitQuestions.map(({ key, name, licence, chargedTo }) => (
          <SelectField<string | null>
            key={key}
            label={t('sheet.quoted', { name: name.slice(0, 60) })}
            options={[
              ...listPermits(licence).map(permit => ({
                value: permit.id,
                label: text.permitName(permit)
              })),
              { value: ORDINARY_QUOTA, label: text.t('charge.quota') },
              { value: null, label: t('permit.anywhere') }
            ]}
            value={chargedTo}
            error={
              chargedTo === undefined && attention > 0
                ? t('permit.needed')
                : undefined
            }
            attention={chargedTo === undefined ? attention : 0}
            onChange={chosen => licences.answerPermit(key, chosen)}
          />
        ))}
        <Button
          variant="secondary"
          label={text.t('permit.add')}
          onPress={() =>
            navigation.navigate('LicenceDetail', { id: first.licence.id })
          }
        />
      </Section>
    )
  );
}
