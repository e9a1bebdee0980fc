import { RangeFileError } from '@shooting/domain/range-file/range-file-error';
import { i18n } from '@/locales/i18n';

/** Why a file was refused, in the user's language. */
export function refusalText(error: unknown): string {
  const t = i18n.getFixedT(null, 'sessions');

  if (!(error instanceof RangeFileError)) {
    console.warn(error);

    return t('import.error.unreadable');
  }

  const { problem } = error;

  return t(`import.error.${problem.code}`, {
    line: 'line' in problem ? problem.line : 0,
    value: 'value' in problem ? problem.value : '',
    field: 'field' in problem ? t(`import.field.${problem.field}`) : ''
  });
}
