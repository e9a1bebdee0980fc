import { UnreachableError } from '@shooting/sync/client/errors';
import { StorageError } from '@shooting/sync/store/key-value-store';
import { NOTHING_TO_UNDO } from '@shooting/sync/store/record-editor';
import { once } from 'es-toolkit/function';
import { useRef, useState } from 'react';
import { showSnack } from '@/components/ui/snackbar.store';
import { holdReload } from '@/lib/reload-holds';
import { askOnClash, UnansweredError } from '@/lib/records/clash.store';
import { i18n } from '@/locales/i18n';

/** An error whose message is already written for the user. */
export class ExplainedError extends Error {}

type Task = () => unknown;

function findKnownCause(error: unknown): string | undefined {
  if (error instanceof StorageError) {
    return i18n.t('failure.storage');
  }

  if (error instanceof UnreachableError) {
    return i18n.t(
      error.code === 'rate_limited' ? 'failure.tooOften' : 'failure.unreachable'
    );
  }

  return error instanceof ExplainedError ? error.message : undefined;
}

/** Runs a task, and says so in a snackbar if it fails. True means it worked. */
export async function attempt(
  task: Task,
  failureMessage?: string
): Promise<boolean> {
  const letGo = holdReload();

  try {
    await task();

    return true;
  } catch (error) {
    if (error instanceof UnansweredError) {
      return false;
    }

    const cause = findKnownCause(error);

    if (cause === undefined) {
      console.warn(error);
    }

    showSnack({
      tone: 'danger',
      message: cause ?? failureMessage ?? i18n.t('failure.action')
    });

    return false;
  } finally {
    letGo();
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

/** Reports what was just done, with Undo beside it. A repeat that changed nothing leaves the first offer in place. */
export function offerUndo(message: string, undo: Task): void {
  if (undo !== NOTHING_TO_UNDO) {
    showSnack({
      message,
      action: {
        label: i18n.t('action.undo'),
        onPress: once(() => void attempt(() => askOnClash(undo())))
      }
    });
  }
}
