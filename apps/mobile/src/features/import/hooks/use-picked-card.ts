import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ListedCard } from '@/features/import/hooks/use-range-file';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Going back from a picked card returns to the file's cards, so the file need not be chosen again. */
export function usePickedCard() {
  const navigation = useAppNavigation();
  const [picked, setPicked] = useState<ListedCard>();

  usePreventRemove(picked !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setPicked(undefined);
    } else {
      navigation.dispatch(action);
    }
  });

  return [picked, setPicked] as const;
}
