import type { PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { TFunction } from 'i18next';
import type { en } from '@/locales/en';

/** Takes a common key, or any other with its namespace: `gear:title`. */
type Translate = TFunction<['common', ...(keyof typeof en)[]]>;

export interface Route<Props> {
  /** The address under /app/. Params that it does not name go in the query. */
  path: string;
  /** Other addresses of the same screen. */
  alias?: string[];
  /** For params that are not strings. */
  parse?: PathConfig<object>['parse'];
  /** Uses `import()`, so that a browser downloads the screen when it is opened. */
  screen: () => Promise<ComponentType<Props>> | ComponentType<Props>;
  title: (t: Translate) => string;
  /** A `form` rises from the bottom. A `bare` screen has no header. */
  kind?: 'form' | 'bare';
}

/** A screen gets its route's params as props. */
export type RouteTable<ParamList> = {
  [Name in keyof ParamList]: Route<
    [ParamList[Name]] extends [undefined]
      ? object
      : NonNullable<ParamList[Name]>
  >;
};

/** A route whose table has already checked its screen against its params. */
export type AnyRoute = Omit<Route<object>, 'screen'> & {
  screen: () => unknown;
};
