import type { BuiltInCode } from '@shooting/domain/disciplines/built-in';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import { simulateSession } from '@shooting/testing/sample/simulated-shooter';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/store/new-id';

export function sessionRecord(
  disciplineCode: BuiltInCode,
  fields: SessionFields = {}
) {
  const data: Session = makeSession({
    ...simulateSession(
      seededRandom(1),
      { spread: 1 },
      { disciplineCode, startAt: Date.now() - 86_400_000 }
    ),
    ...fields
  });

  return { kind: 'sessions' as const, id: newId(), data };
}

export async function choose(
  role: 'radio' | 'tab' | 'switch',
  name: string | RegExp
): Promise<void> {
  const control = await screen.findByRole(role, { name });

  await act(async () => fireEvent.press(control));
}
