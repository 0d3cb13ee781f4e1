import { accountApi } from '@/api/account';

/** Returns the cached `GET /me` result. It is undefined only while the user signs in or out. */
export function useCurrentUser() {
  return accountApi.endpoints.getMe.useQueryState().data;
}
