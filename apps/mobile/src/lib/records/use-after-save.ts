import { useAppNavigation } from '@/lib/use-app-navigation';

type Routes = ReactNavigation.RootParamList;

/** A route that opens with only an id. */
type DetailRoute = {
  [Name in keyof Routes]: { id: string } extends Routes[Name] ? Name : never;
}[keyof Routes];

/** A new record opens in its form's place; an edit returns to where it began. */
export function useAfterSave(route: DetailRoute, edited: object | undefined) {
  const navigation = useAppNavigation();

  return (id: string) =>
    edited ? navigation.goBack() : navigation.replace(route, { id });
}
