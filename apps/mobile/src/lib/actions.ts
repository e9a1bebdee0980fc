import { useRef, useState } from 'react';
import { showSnack } from '@/components/ui/snackbar.store';
import { i18n } from '@/locales/i18n';

/** An error whose message is already written for the user. */
export class ExplainedError extends Error {}

type Task = () => unknown;

/** Runs a task, and says so in a snackbar if it fails. True means it worked. */
export async function attempt(
  task: Task,
  failureMessage?: string
): Promise<boolean> {
  try {
    await task();

    return true;
  } catch (error) {
    if (error instanceof ExplainedError) {
      showSnack({ tone: 'danger', message: error.message });
    } else {
      console.warn(error);
      showSnack({
        tone: 'danger',
        message: failureMessage ?? i18n.t('failure.action')
      });
    }

    return false;
  }
}

/** `attempt` for a button: it tracks `busy` and ignores a second tap. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(task: Task, failureMessage?: string): Promise<boolean> {
    if (running.current) {
      return false;
    }

    running.current = true;
    setBusy(true);
    const worked = await attempt(task, failureMessage);
    running.current = false;
    setBusy(false);

    return worked;
  }

  return { run, busy };
}

/** Reports what was just done, with Undo beside it. */
export function offerUndo(message: string, undo: Task): void {
  showSnack({
    message,
    action: { label: i18n.t('action.undo'), onPress: () => void attempt(undo) }
  });
}
