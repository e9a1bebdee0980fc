import type { Paper } from '@shooting/domain/gear/gear-records';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SuggestField } from '@/components/ui/suggest-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { FirearmSelect, RuleLink, useLicenceText } from '@/features/gear';
import { useDocumentForm } from '@/features/licences/hooks/use-document-form';

/** Each is named after the Rules entry that explains it. */
const ANYONES_PAPERS = ['federation-card', 'air-gun-card'] as const;
const HOLDERS_PAPERS = [...ANYONES_PAPERS, 'inspection', 'renewal'] as const;

function DocumentForm({
  document,
  firearmId
}: {
  document: Paper | undefined;
  firearmId: string | undefined;
}) {
  const { t, index, expiry } = useLicenceText();
  const form = useDocumentForm(document, firearmId);
  const usual = index.licences.size > 0 ? HOLDERS_PAPERS : ANYONES_PAPERS;
  const names: string[] = usual.map(id => t(`document.usual.${id}`));
  const ruleId = usual[names.indexOf(form.draft.name)];
  const { expiryDate, isArchived } = document ?? {};
  const saved = expiryDate && !isArchived ? expiry({ expiryDate }) : undefined;

  return (
    <FormScreen
      title={document && t('document.edit')}
      form={form}
      deletes={document && { kind: 'documents', id: document.id }}
    >
      {saved && saved.state !== 'valid' && (
        <Notice
          tone={saved.badge.tone}
          title={saved.badge.label}
          message={t('document.renewHint')}
        />
      )}
      <SuggestField
        label={t('document.name')}
        suggestions={names}
        {...form.field('name')}
      />
      {ruleId && <RuleLink id={ruleId} />}
      <TextField
        label={t('number')}
        optional
        autoCorrect={false}
        autoCapitalize="characters"
        {...form.field('number')}
      />
      <DateField
        label={t('expiryDate')}
        hint={t('document.expiryHint')}
        optional
        {...form.field('expiryDate')}
      />
      <FirearmSelect
        label={t('statement.firearm')}
        noneLabel={t('word.none')}
        {...form.field('firearmId')}
      />
      {document && (
        <RowGroup>
          <SwitchRow
            label={t('record.archived')}
            detail={t('document.archiveHint')}
            {...form.field('isArchived')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function DocumentFormScreen({
  id,
  firearmId
}: {
  id?: string;
  firearmId?: string;
}) {
  return (
    <FormGate kind="documents" id={id}>
      {document => <DocumentForm document={document} firearmId={firearmId} />}
    </FormGate>
  );
}
