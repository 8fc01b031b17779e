import type { ApiClient } from '../api/api-client';
import type { Services } from '../services/services';
import type { Store } from '../store/store';

export interface SyncContext {
  userId: string;
  services: Services;
  store: Store;
  api: ApiClient;
}
