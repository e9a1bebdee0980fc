import {
  BUILT_IN_CATALOGUE,
  resolveOwnDiscipline
} from '@shooting/domain/disciplines/catalogue';
import { sortBy } from 'es-toolkit/array';
import { useRecords } from '@/store/use-records';

export function useDisciplineLists() {
  const own = useRecords('disciplines').map(record =>
    resolveOwnDiscipline(record.id, record)
  );

  return {
    own: sortBy(own, [({ isArchived }) => Number(isArchived ?? false), 'name']),
    builtIn: BUILT_IN_CATALOGUE.all
  };
}
