import type { Fiber, NativeView } from './stand-ins/fabric';

const INACTIVE_TAB = 0;

/** The views on show, in order: covered screens and other tabs are left out. */
export function listShownViews(views: NativeView[]): NativeView[] {
  return views
    .filter(
      ({ props }) =>
        props.activityState !== INACTIVE_TAB && props.display !== 'none'
    )
    .flatMap(view => [
      view,
      ...listShownViews(
        view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children
      )
    ]);
}

export function readText(views: NativeView[]): string {
  return listShownViews(views)
    .filter(({ name }) => name === 'RCTRawText')
    .map(({ props }) => props.text)
    .join('\n');
}

/** What a screen reader would call the view. */
export function readName(view: NativeView): string {
  return String(view.props.accessibilityLabel ?? readText([view]));
}

/** The address of the screen that holds a view, from the props of its RouteView. */
export function findAddress(fiber?: Fiber | null): string | undefined {
  if (!fiber) {
    return undefined;
  }

  const { route, params } = (fiber.memoizedProps ?? {}) as {
    route?: { path?: string; screen?: unknown };
    params?: Record<string, string>;
  };

  return route?.screen
    ? route.path?.replace(/:(\w+)/g, (_, name) => String(params?.[name]))
    : findAddress(fiber.return);
}
