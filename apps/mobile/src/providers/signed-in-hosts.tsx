import type { ComponentType } from 'react';
import { RenderGuard } from '@/components/ui/render-guard';
import { LicencesHost } from '@/features/licences/components/licences-host';
import { CelebrationHost } from '@/features/progress/components/celebration-host';
import { PreparationHost } from '@/features/progress/components/preparation-host';
import { ScoreboardHost } from '@/features/scoreboard/components/scoreboard-host';
import { SyncHost } from '@/features/sync/components/sync-host';
import { TimerHost } from '@/features/timer/components/timer-host';
import { useIsBulkLoaded } from '@/store/use-bulk';

/** Mounted once over the screens, for as long as a user is signed in. */
const HOSTS: ComponentType[] = [
  // One host a line.
  CelebrationHost,
  LicencesHost,
  PreparationHost,
  ScoreboardHost,
  SyncHost,
  TimerHost
];

export function SignedInHosts() {
  const hosts = useIsBulkLoaded() ? HOSTS : [];

  return hosts.map((Host, index) => (
    <RenderGuard key={index} fallback={() => null}>
      <Host />
    </RenderGuard>
  ));
}
