import {
  listCounterLines,
  type CounterLine
} from '@shooting/domain/licences/counter';
import { useGearIndex } from '@/features/gear/hooks/use-gear-index';
import { useToday } from '@/lib/use-today';

/** The calibres that have a stock or an allowance to show. */
export function useCounterLines(): CounterLine[] {
  return listCounterLines(useGearIndex(), useToday()).filter(
    ({ stock, allowed }) => stock !== null || allowed !== null
  );
}
