import { useAppNavigation } from '@/lib/use-app-navigation';

type DetailRoute =
  'FirearmDetail' | 'AmmoDetail' | 'PurchaseDetail' | 'LicenceDetail';

/** A new record opens in its form's place; an edit returns to where it began. */
export function useAfterSave(route: DetailRoute, edited: object | undefined) {
  const navigation = useAppNavigation();

  return (id: string) =>
    edited ? navigation.goBack() : navigation.replace(route, { id });
}
