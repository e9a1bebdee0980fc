import { useTranslation } from 'react-i18next';
import { RenderGuard } from '@/components/ui/render-guard';
import { Screen } from '@/components/ui/screen';
import { ScreenBarsContext } from '@/components/ui/screen.context';
import { ErrorView } from '@/components/ui/states';
import { useReloadHold } from '@/lib/reload-holds';
import { useLoaded } from '@/lib/use-loaded';
import { BulkGate } from '@/navigation/bulk-gate';
import { LazyScreen } from '@/navigation/lazy-screen';

/** A `form` rises from the bottom. A `bare` screen and a `tab` have no header. */
export type ScreenKind = 'page' | 'form' | 'bare' | 'tab';

interface Props {
  load: () => unknown;
  kind: ScreenKind;
  params: object | undefined;
}

export function RouteView({ load, kind, params }: Props) {
  const { t } = useTranslation();

  // Once it has been downloaded, any screen but a tab may hold input that is not saved.
  useReloadHold(useLoaded(load).status === 'loaded' && kind !== 'tab');

  return (
    <ScreenBarsContext
      value={{
        tabs: kind === 'tab',
        header: kind === 'page' || kind === 'form'
      }}
    >
      <RenderGuard
        fallback={retry => (
          <Screen>
            <ErrorView
              title={t('failure.screenTitle')}
              message={t('failure.screenBody')}
              onRetry={retry}
            />
          </Screen>
        )}
      >
        <BulkGate>
          <LazyScreen load={load} params={params} />
        </BulkGate>
      </RenderGuard>
    </ScreenBarsContext>
  );
}
