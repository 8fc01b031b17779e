import type { ApiClient } from '../api/api-client';
import type { Services } from '../services/services';
import type { Store } from '../store/store';

/** The part of an `Account` that its sync and its recorder are built from. */
export interface AccountContext {
  userId: string;
  services: Services;
  store: Store;
  api: ApiClient;
}
