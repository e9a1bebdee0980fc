import { useTranslation } from 'react-i18next';
import { RenderGuard } from '@/components/ui/render-guard';
import { Screen } from '@/components/ui/screen';
import { ScreenBarsContext } from '@/components/ui/screen.context';
import { ErrorView } from '@/components/ui/states';
import { useReloadHold } from '@/lib/reload-holds';
import { LazyScreen } from '@/navigation/lazy-screen';
import type { AnyRoute } from '@/navigation/route.types';

interface Props {
  route: AnyRoute;
  params: object | undefined;
  inTabs?: boolean;
}

export function RouteView({ route, params, inTabs = false }: Props) {
  const { t } = useTranslation();

  // Any screen but a tab may hold input that is not saved.
  useReloadHold(!inTabs);

  return (
    <ScreenBarsContext
      value={{ tabs: inTabs, header: !inTabs && route.kind !== 'bare' }}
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
        <LazyScreen load={route.screen} params={params} />
      </RenderGuard>
    </ScreenBarsContext>
  );
}
