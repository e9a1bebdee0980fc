import { useExcessAlert } from '@/features/gear';
import { useReminderScheduling } from '@/features/licences/hooks/use-reminders';

export function LicencesHost() {
  useReminderScheduling();
  useExcessAlert();

  return null;
}
