import { router } from 'expo-router';

import { getListingHref } from '@/lib/listing/routes';

type ManageSubroute =
  | 'access-notes'
  | 'add-block'
  | 'blocks'
  | 'contact'
  | 'contacts'
  | 'copy'
  | 'instructions'
  | 'managers'
  | 'occupant-approval'
  | 'sellers'
  | 'update';

export function openManageScreen(mlsNumber: string, subroute: ManageSubroute, id?: string): void {
  const href = `${getListingHref(mlsNumber, 'manage')}/${subroute}`;
  router.navigate(id ? `${href}?id=${id}` : href);
}
