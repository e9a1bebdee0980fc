import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import { RouteView, type ScreenKind } from '@/navigation/route-view';
import { useCalmMotion } from '@/theme/motion';

/** Takes a common key, or any other with its namespace: `gear:title`. */
type Translate = TFunction<['common', ...(keyof typeof en)[]]>;

/** With any other return type, TypeScript would read screens whose types depend on the routes. */
type Component<Props> = (props: Props) => void;

/** A screen's props are its route's params. */
type Params<Props> = keyof Props extends never
  ? undefined
  : Partial<Props> extends Props
    ? Props | undefined
    : Props;

interface Definition<Props> {
  /** The address under /app/. Params that it does not name go in the query. */
  path: string;
  /** Uses `import()`, so that a browser downloads the screen when it is opened. */
  load: () => Promise<Component<Props>> | Component<Props>;
  title: (t: Translate) => string;
}

/** On a tablet, Android would draw a centred title even with no header. */
export const NO_HEADER = { headerShown: false, headerTitleAlign: undefined };

function createComponent<Props extends object>(
  load: Definition<Props>['load'],
  kind: ScreenKind
) {
  function RouteScreen({ route }: { route: { params: Params<Props> } }) {
    return <RouteView load={load} kind={kind} params={route.params} />;
  }

  return Object.assign(RouteScreen, { load });
}

/** An entry of a stack's static configuration. */
export function defineScreen<Props extends object>({
  path,
  load,
  title,
  kind = 'page'
}: Definition<Props> & { kind?: Exclude<ScreenKind, 'tab'> }) {
  return {
    linking: path,
    screen: createComponent(load, kind),
    // Read again whenever the navigator renders, as it does for a new language.
    options: (): NativeStackNavigationOptions => ({
      title: title(i18n.t as Translate),
      ...(kind === 'bare' && NO_HEADER),
      // Not a native modal, which would cover our sheets and the snackbar.
      ...(kind === 'form' &&
        !useCalmMotion.getState() && { animation: 'slide_from_bottom' })
    })
  };
}

export function defineTab<Props extends object>({
  path,
  load,
  title
}: Definition<Props>) {
  return {
    linking: path,
    screen: createComponent(load, 'tab'),
    options: () => ({ title: title(i18n.t as Translate), ...NO_HEADER })
  };
}
