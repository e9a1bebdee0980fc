import { createElement, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { RenderGuard } from '@/components/ui/render-guard';
import { Screen } from '@/components/ui/screen';
import { ScreenBarsContext } from '@/components/ui/screen.context';
import { ErrorView, LoadingView } from '@/components/ui/states';
import { useLoaded } from '@/lib/use-loaded';
import type { AnyRoute } from '@/navigation/route.types';

interface Props {
  route: AnyRoute;
  params: object | undefined;
  inTabs?: boolean;
}

function LoadedScreen({ route, params }: Props) {
  const { t } = useTranslation();
  const screen = useLoaded(route.screen);

  if (screen.status === 'loaded') {
    return createElement(screen.value as ComponentType<object>, params);
  }

  return (
    <Screen>
      {screen.status === 'loading' ? (
        <LoadingView />
      ) : (
        <ErrorView
          title={t('failure.screenTitle')}
          message={t('failure.download')}
          onRetry={screen.retry}
        />
      )}
    </Screen>
  );
}

export function RouteView({ route, params, inTabs = false }: Props) {
  const { t } = useTranslation();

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
        <LoadedScreen route={route} params={params} />
      </RenderGuard>
    </ScreenBarsContext>
  );
}
