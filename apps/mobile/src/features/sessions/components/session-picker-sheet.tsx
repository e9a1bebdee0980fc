import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/chip';
import { ListSheet } from '@/components/ui/sheet';
import { EmptyView } from '@/components/ui/states';
import { SessionRow } from '@/features/sessions/components/session-row';
import { useSessionFilter } from '@/features/sessions/hooks/use-session-filter';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

interface Props {
  open: boolean;
  onClose: () => void;
  /** Called after `onClose`. */
  onPick: (sessionId: string) => void;
  title?: string;
  /** Goes above the sessions. */
  children?: ReactNode;
}

function OpenPicker({ onClose, onPick, title, children }: Props) {
  const { t } = useTranslation('sessions');
  const filter = useSessionFilter();
  const disciplines = useDisciplineChoices(filter.disciplines);

  return (
    <ListSheet
      open
      onClose={onClose}
      title={title ?? t('picker.title')}
      items={filter.sessions}
      getKey={({ id }) => id}
      header={
        <View className="gap-2">
          {children}
          {disciplines.length > 1 && (
            <ChipRow
              label={t('word.discipline')}
              options={[{ value: null, label: t('word.all') }, ...disciplines]}
              value={filter.query.discipline}
              onChange={discipline => filter.change({ discipline })}
            />
          )}
        </View>
      }
      empty={
        <EmptyView
          icon={Target}
          title={t('list.emptyTitle')}
          message={t('picker.empty')}
        />
      }
      renderItem={summary => (
        <SessionRow
          summary={summary}
          chevron={false}
          onPress={() => {
            onClose();
            onPick(summary.id);
          }}
        />
      )}
    />
  );
}

/** Any logged session, newest first. It reads them only while it is open. */
export function SessionPickerSheet(props: Props) {
  return props.open ? <OpenPicker {...props} /> : null;
}
