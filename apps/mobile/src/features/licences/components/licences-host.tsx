import { useExcessAlert } from '@/features/gear/hooks/use-excesses';
import { useReminderScheduling } from '@/features/licences/hooks/use-reminders';

export function LicencesHost() {
  useReminderScheduling();
  useExcessAlert();

  return null;
}
