import type { Licence } from '@shooting/domain/gear/gear-records';
import { awaitsRenewal } from '@shooting/domain/licences/deadlines';
import type { Permit } from '@shooting/domain/licences/limits';
import type { LimitStanding } from '@shooting/domain/licences/standings';
import { useState } from 'react';
import { EmptyHint } from '@/components/ui/empty-hint';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { LimitMeter, useLicenceText } from '@/features/gear';
import { LimitCard } from '@/features/licences/components/limit-card';
import { PermitEditor } from '@/features/licences/components/permit-editor';
import { useLimitWrites } from '@/features/licences/hooks/use-limit-writes';
import { attempt } from '@/lib/actions';
import { reversed } from '@/lib/lists';

export function PermitsSection({
  licence,
  standings
}: {
  licence: Licence;
  standings: LimitStanding[];
}) {
  const { t, expiry } = useLicenceText();
  const replace = useLimitWrites(licence);
  const [editing, setEditing] = useState<{
    permit?: Permit;
    isRenewal?: boolean;
  }>();
  const close = () => setEditing(undefined);
  const permits = reversed(standings).flatMap(standing =>
    standing.limit.basis === 'permit'
      ? { standing, permit: standing.limit }
      : []
  );

  function renderExpiry(permit: Permit) {
    const { state, badge, date } = expiry({ expiryDate: permit.to });
    const actions = [
      {
        label: t('permit.renew'),
        onPress: () => setEditing({ permit, isRenewal: true })
      },
      {
        label: t('permit.letLapse'),
        onPress: () =>
          attempt(() => replace(permit, { ...permit, isArchived: true }))
      }
    ];

    return (
      state !== 'valid' &&
      awaitsRenewal(permit, licence) && (
        <Notice
          tone={badge.tone}
          title={badge.label}
          message={date}
          actions={actions}
        />
      )
    );
  }

  return (
    <Section
      title={t('permit.title')}
      testID="permits"
      action={{ label: t('permit.add'), onPress: () => setEditing({}) }}
    >
      {permits.map(({ standing, permit }) => {
        const cap = standings.find(
          each => each.source === permit && each !== standing && each.applies
        );

        return (
          <LimitCard
            key={permit.id}
            standing={standing}
            startsOpen={false}
            onEdit={() => setEditing({ permit })}
          >
            {cap && <LimitMeter standing={cap} />}
            {renderExpiry(permit)}
          </LimitCard>
        );
      })}
      {permits.length === 0 && <EmptyHint message={t('permit.empty')} />}
      <Sheet
        open={editing !== undefined}
        onClose={close}
        title={t(editing?.isRenewal ? 'permit.renew' : 'permit.one')}
      >
        <PermitEditor licence={licence} {...editing} onClose={close} />
      </Sheet>
    </Section>
  );
}
