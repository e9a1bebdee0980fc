import type { Licence } from '@shooting/domain/gear/gear-records';
import type { LimitStanding } from '@shooting/domain/licences/standings';
import type { Limit } from '@shooting/domain/schemas/licence.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyHint } from '@/components/ui/empty-hint';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { LimitCard } from '@/features/licences/components/limit-card';
import { LimitEditor } from '@/features/licences/components/limit-editor';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** The ordinary quotas and holding caps. */
export function LimitsSection({
  licence,
  standings
}: {
  licence: Licence;
  standings: LimitStanding[];
}) {
  const { t } = useTranslation('licences');
  const navigation = useAppNavigation();
  const [editing, setEditing] = useState<{ limit?: Limit }>();
  const close = () => setEditing(undefined);
  const ordinary = standings.filter(({ source }) => source.basis !== 'permit');

  function edit({ source }: LimitStanding) {
    const limit = licence.extraLimits?.find(each => each === source);

    // The main limit is among the licence's own fields.
    return limit
      ? setEditing({ limit })
      : navigation.navigate('LicenceForm', { id: licence.id });
  }

  return (
    <Section
      title={t('limit.title')}
      testID="limits"
      action={{ label: t('limit.add'), onPress: () => setEditing({}) }}
    >
      {ordinary.map((standing, place) => (
        <LimitCard
          key={place}
          standing={standing}
          startsOpen={standings.length === 1}
          onEdit={() => edit(standing)}
        />
      ))}
      {ordinary.length === 0 && <EmptyHint message={t('limit.empty')} />}
      <Sheet
        open={editing !== undefined}
        onClose={close}
        title={t('limit.one')}
      >
        <LimitEditor licence={licence} limit={editing?.limit} onClose={close} />
      </Sheet>
    </Section>
  );
}
