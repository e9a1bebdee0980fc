import { groupByKey } from '@shooting/domain/group-by';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import {
  describeRefusal,
  nameCard
} from '@/features/import/import-words.utils';
import type { Refusal } from '@/features/import/import.types';
import { joinFacts } from '@/lib/format/join-facts';

const MAX_NOTICES = 3;

/** The files and cards that could not be read, by reason. */
export function RefusalNotices({ refusals }: { refusals: readonly Refusal[] }) {
  const { t } = useTranslation('imports');
  const name = ({ fileName, card }: Refusal) =>
    joinFacts(fileName, card && nameCard(t, card));

  if (refusals.length > MAX_NOTICES) {
    return (
      <Section title={t('refusal.many', { count: refusals.length })}>
        <FoldedRows items={refusals}>
          {(refusal, at) => (
            <ListRow
              key={at}
              tone="danger"
              title={name(refusal)}
              detail={describeRefusal(refusal.problem)}
            />
          )}
        </FoldedRows>
      </Section>
    );
  }

  return (
    refusals.length > 0 && (
      <View className="gap-3">
        {[
          ...groupByKey(refusals, ({ problem }) => describeRefusal(problem))
        ].map(([reason, alike]) => (
          <Notice
            key={reason}
            tone="danger"
            title={t('refusal.title', { name: alike.map(name).join(', ') })}
            message={reason}
          />
        ))}
      </View>
    )
  );
}
