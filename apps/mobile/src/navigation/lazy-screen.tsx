import { createElement, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ErrorView, LoadingView } from '@/components/ui/states';
import { useLoaded } from '@/lib/use-loaded';

interface Props {
  load: () => unknown;
  params?: object;
}

export function LazyScreen({ load, params }: Props) {
  const { t } = useTranslation();
  const screen = useLoaded(load);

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
