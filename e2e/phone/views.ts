import type { Fiber, NativeView } from './stand-ins/fabric';

interface Route {
  name: string;
  params?: Record<string, string>;
}

interface PathConfig {
  path?: string;
  screens?: Record<string, PathConfig>;
}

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

/** A prop of the nearest component above a view that has it. */
function findProp<Value>(
  fiber: Fiber | null | undefined,
  name: string
): Value | undefined {
  const props = fiber?.memoizedProps as Record<string, Value> | undefined;

  return fiber ? (props?.[name] ?? findProp(fiber.return, name)) : undefined;
}

function findPath(
  { screens = {} }: PathConfig,
  name: string
): string | undefined {
  return (
    screens[name]?.path ??
    Object.values(screens)
      .map(nested => findPath(nested, name))
      .find(Boolean)
  );
}

/** The address of the screen that holds a view, from its route and the app's link configuration. */
export function findAddress(fiber?: Fiber | null): string | undefined {
  const route = findProp<Route>(fiber, 'route');
  const linking = findProp<{ config: PathConfig }>(fiber, 'linking');
  const path = route && linking && findPath(linking.config, route.name);

  return path?.replace(/:(\w+)/g, (_, name) => String(route?.params?.[name]));
}
