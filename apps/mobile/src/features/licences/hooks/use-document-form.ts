import type { Paper } from '@shooting/domain/gear/gear-records';
import { documentSchema } from '@shooting/domain/schemas/document.schema';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function useDocumentForm(
  document: Paper | undefined,
  firearmId: string | undefined
) {
  const navigation = useAppNavigation();
  const writes = useRecordWrites('documents');

  return useForm({
    initial: {
      name: document?.name ?? '',
      number: document?.number ?? '',
      expiryDate: document?.expiryDate ?? '',
      firearmId: document?.firearmId ?? firearmId ?? null,
      isArchived: document?.isArchived ?? false
    },
    check: draft => {
      const fields = readFields(draft);

      return checkAgainst(documentSchema, {
        name: fields.text('name'),
        number: fields.text('number'),
        expiryDate: fields.text('expiryDate'),
        firearmId: draft.firearmId ?? undefined,
        isArchived: draft.isArchived || undefined
      });
    },
    async onSubmit(value) {
      await writes.save(document, value);
      navigation.goBack();
    }
  });
}
