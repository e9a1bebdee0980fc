import { create } from 'zustand';
import { i18n } from '@/locales/i18n';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  key: number;
  answer: (confirmed: boolean) => void;
}

export const useOpenQuestion = create<OpenQuestion | null>(() => null);

let asked = 0;

export function declineOpenQuestion(): void {
  useOpenQuestion.getState()?.answer(false);
}

/** Resolves to true on the confirming button, and to false on any other exit. */
export function askToConfirm(question: Question): Promise<boolean> {
  declineOpenQuestion();

  return new Promise(resolve => {
    const key = ++asked;

    function answer(confirmed: boolean) {
      useOpenQuestion.setState(open => (open?.key === key ? null : open), true);
      resolve(confirmed);
    }

    useOpenQuestion.setState({ ...question, key, answer }, true);
  });
}

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true
  });
}
