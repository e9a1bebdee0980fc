import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { confirmDiscard } from '@/components/ui/confirm.store';
import { SheetDraftContext } from '@/components/ui/sheet.context';

/**
 * Asks before the screen, or the sheet around the caller, closes on unsaved
 * input. Call the result with true before leaving on purpose, as after a save.
 */
export function useLeaveGuard(hasDraft: boolean): (mayLeave: boolean) => void {
  const navigation = useNavigation();
  const tellSheet = use(SheetDraftContext);
  const released = useRef(false);

  useEffect(() => {
    tellSheet?.(hasDraft);

    return () => tellSheet?.(false);
  }, [tellSheet, hasDraft]);

  usePreventRemove(hasDraft && !tellSheet, async ({ data }) => {
    if (released.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return mayLeave => {
    released.current = mayLeave;
  };
}
