import { useTranslation } from 'react-i18next';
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

export function LicenceQuestions({
  licences,
  attention
}: {
  licences: PurchaseLicences;
  attention: number;
}) {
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
