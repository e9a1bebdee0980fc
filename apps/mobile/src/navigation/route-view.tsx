import { createElement, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { RenderGuard } from '@/components/ui/render-guard';
import { Screen } from '@/components/ui/screen';
import { ScreenBarsContext } from '@/components/ui/screen.context';
import { ErrorView } from '@/components/ui/states';
import type { AnyRoute } from '@/navigation/route.types';

interface Props {
  route: AnyRoute;
  params: object | undefined;
  inTabs?: boolean;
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
        {createElement(route.screen() as ComponentType<object>, params)}
      </RenderGuard>
    </ScreenBarsContext>
  );
}
