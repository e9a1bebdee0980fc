import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type {
  RecordStore,
  RecordWrite,
  Undo
} from '@shooting/sync/store/record-store';
import {
  describeCategory,
  describeScope,
  getRecommendationTitle
} from '@/features/recommendations/recommendation-text.utils';
import { i18n } from '@/locales/i18n';

/** For other programs. Always in English, so that two devices write the same record. */
function withEnglishText(item: Recommendation): Recommendation {
  const t = i18n.getFixedT('en', 'recommendations');

  return {
    ...item,
    category: describeCategory(t, item),
    text: [describeScope(t, item), getRecommendationTitle(t, item)]
      .filter(Boolean)
      .join(': ')
  };
}

/** One that the rules found is stored with what they find today. */
function toWrite(
  store: RecordStore,
  item: Recommendation,
  status: Recommendation['status'],
  linkedSessionId?: string
): RecordWrite {
  const stored = store.get('recommendations', item.id);
  const { id, ...data } = item.finding
    ? { ...stored, ...withEnglishText(item) }
    : (stored ?? item);

  return {
    kind: 'recommendations',
    id,
    data: { ...data, status, linkedSessionId }
  };
}

export function saveStatus(
  store: RecordStore,
  item: Recommendation,
  status: Recommendation['status'],
  sessionId?: string
): Promise<Undo> {
  return store.saveMany([toWrite(store, item, status, sessionId)]);
}

/** One write, so that one Undo takes back both. */
export function saveDoneInSession(
  store: RecordStore,
  item: Recommendation,
  id: string,
  session: Session
): Promise<Undo> {
  return store.saveMany([
    { kind: 'sessions', id, data: session },
    toWrite(store, item, 'done', id)
  ]);
}
