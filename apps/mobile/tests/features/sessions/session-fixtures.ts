import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { seededRandom } from '@shooting/domain/sample/seeded-random';
import { simulateSession } from '@shooting/domain/sample/simulated-shooter';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/store/new-id';

export function sessionRecord(
  disciplineCode: DisciplineCode,
  fields: Partial<Session> = {}
) {
  const data: Session = {
    ...simulateSession(
      seededRandom(1),
      { spread: 1 },
      { disciplineCode, startAt: Date.now() - 86_400_000 }
    ),
    ...fields
  };

  return { kind: 'sessions' as const, id: newId(), data };
}

export async function choose(
  role: 'radio' | 'tab' | 'switch',
  name: string | RegExp
): Promise<void> {
  const control = await screen.findByRole(role, { name });

  await act(async () => fireEvent.press(control));
}
