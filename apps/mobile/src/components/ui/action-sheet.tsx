import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon: LucideIcon;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** False entries are left out, so `canEdit && {...}` works. */
  actions: readonly (SheetAction | false)[];
}

function ActionSheet({
  actions,
  ...sheet
}: MenuProps & { open: boolean; onClose: () => void }) {
  return (
    <Sheet {...sheet}>
      <View>
        {actions
          .filter(action => action !== false)
          .map(({ label, detail, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              detail={detail}
              icon={icon}
              iconTone={destructive ? 'danger' : 'neutral'}
              tone={destructive ? 'danger' : 'ink'}
              chevron={false}
              className="border-b-0 py-2"
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** Render it anywhere in a pushed screen to put an ellipsis in the header. */
export function HeaderMenu(menu: MenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const label = t('action.moreActions');

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={Ellipsis}
          label={label}
          onPress={() => setOpen(true)}
        />
      )
    });

    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label]);

  return <ActionSheet {...menu} open={open} onClose={() => setOpen(false)} />;
}
