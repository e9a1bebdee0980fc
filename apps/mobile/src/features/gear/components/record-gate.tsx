import type { Entity } from '@shooting/domain/schemas/kinds';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { LoadingView, EmptyView } from '@/components/ui/states';
import type { GearKind } from '@/features/gear/gear.constants';
import {
  useGearRecord,
  useIsDownloading
} from '@/features/gear/hooks/use-gear-record';

function MissingRecord() {
  const { t } = useTranslation('gear');

  return (
    <Screen>
      {useIsDownloading() ? (
        <LoadingView />
      ) : (
        <EmptyView
          icon={SearchX}
          tone="neutral"
          title={t('record.missingTitle')}
          message={t('record.missingBody')}
        />
      )}
    </Screen>
  );
}

interface Props<K extends GearKind, Shown> {
  kind: K;
  id: string | undefined;
  children: (record: Shown) => ReactNode;
}

/** A record's own screen, or the reason why it cannot be shown. */
export function DetailGate<K extends GearKind>({
  kind,
  id,
  children
}: Props<K, Entity<K>>) {
  const { record } = useGearRecord(kind, id);

  return record ? children(record) : <MissingRecord />;
}

/** A form for a new record, or for the one named. It stays open if another device deletes that one. */
export function FormGate<K extends GearKind>({
  kind,
  id,
  children
}: Props<K, Entity<K> | undefined>) {
  const { lastSeen } = useGearRecord(kind, id);

  return id && !lastSeen ? <MissingRecord /> : children(lastSeen);
}
