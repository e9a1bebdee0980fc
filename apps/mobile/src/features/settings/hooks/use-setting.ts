import type {
  SettingKey,
  Settings
} from '@shooting/domain/schemas/settings.schema';
import { attempt } from '@/lib/actions';
import { saveSetting, useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

/** A setting as a control's `value` and `onChange`. A change saves at once. */
export function useSetting<Key extends SettingKey>(key: Key) {
  const store = useUserStore();

  return {
    value: useUserSettings()[key],
    onChange: (value: Settings[Key]) =>
      void attempt(() => saveSetting(store, key, value))
  };
}
