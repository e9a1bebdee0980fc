import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import type { RecordStore, Undo } from '@shooting/sync/store/record-store';
import {
  categoryText,
  scopeText,
  titleText
} from '@/features/recommendations/recommendation-text.utils';
import { i18n } from '@/locales/i18n';

/** For other programs. Always in English, so that two devices write the same record. */
function worded(item: Recommendation): Recommendation {
  const t = i18n.getFixedT('en', 'recommendations');

  return {
    ...item,
    category: categoryText(t, item),
    text: [scopeText(t, item), titleText(t, item)].filter(Boolean).join(': ')
  };
}

/** One that the rules found is stored here for the first time. */
export function saveStatus(
  store: RecordStore,
  item: Recommendation,
  status: Recommendation['status'],
  linkedSessionId?: string
): Promise<Undo> {
  const { id, ...data } =
    store.get('recommendations', item.id) ??
    (item.finding ? worded(item) : item);

  return store.saveMany([
    { kind: 'recommendations', id, data: { ...data, status, linkedSessionId } }
  ]);
}
