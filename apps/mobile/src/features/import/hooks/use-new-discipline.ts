import { useAppNavigation } from '@/lib/use-app-navigation';
import { useUserStore } from '@/store/use-account';

/** Opens the form for a discipline of the user's own, and hands over the one that they come back with. */
export function useNewDiscipline(onCreated: (code: string) => void) {
  const store = useUserStore();
  const navigation = useAppNavigation();

  return () => {
    const known = new Set(store.list('disciplines').map(({ id }) => id));
    const stopListening = navigation.addListener('focus', () => {
      const created = store
        .list('disciplines')
        .find(({ id }) => !known.has(id));

      stopListening();

      if (created) {
        onCreated(created.id);
      }
    });

    navigation.navigate('DisciplineForm', {});
  };
}
