import {
  MAX_EXTRA_LIMITS,
  type Limit
} from '@shooting/domain/schemas/licence.schema';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useLicenceText } from '@/features/gear';
import { LimitEditor } from '@/features/licences/components/limit-editor';
import { withItem } from '@/lib/lists';

interface Props {
  value: Limit[];
  onChange: (limits: Limit[]) => void;
}

export function ExtraLimitsField({ value, onChange }: Props) {
  const { t, limitName } = useLicenceText();
  const [editing, setEditing] = useState<{ place?: number }>();
  const close = () => setEditing(undefined);

  return (
    <>
      <RowGroup>
        {value.map((limit, place) => (
          <ListRow
            key={place}
            title={limitName(limit)}
            onPress={() => setEditing({ place })}
          />
        ))}
        {value.length < MAX_EXTRA_LIMITS && (
          <ListRow
            icon={Plus}
            iconTone="accent"
            title={t('limit.add')}
            detail={t('limit.addHint')}
            chevron={false}
            onPress={() => setEditing({})}
          />
        )}
      </RowGroup>
      <Sheet
        open={editing !== undefined}
        onClose={close}
        title={t('limit.one')}
      >
        <LimitEditor
          limit={value[editing?.place ?? -1]}
          onCancel={close}
          onDone={limit => {
            onChange(withItem(value, editing?.place, limit));
            close();
          }}
        />
      </Sheet>
    </>
  );
}
