import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useOpenedRecord } from '@/lib/records/use-opened-record';

function MissingRecord() {
  const { t } = useTranslation();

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

interface Props<K extends Kind, Shown> {
  kind: K;
  id: string | undefined;
  children: (record: Shown) => ReactNode;
}

/** A record's own screen, or the reason why it cannot be shown. */
export function DetailGate<K extends Kind>({
  kind,
  id,
  children
}: Props<K, Entity<K>>) {
  const { record } = useOpenedRecord(kind, id);

  return record ? children(record) : <MissingRecord />;
}

/** A form for a new record, or for the one named as it was at first, whatever another device does to it. */
export function FormGate<K extends Kind>({
  kind,
  id,
  children
}: Props<K, Entity<K> | undefined>) {
  const { opened } = useOpenedRecord(kind, id);

  return id && !opened ? <MissingRecord /> : children(opened);
}
