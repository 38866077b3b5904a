import type { ApiClient } from '../../data/api/apiClient';
import type { LedgerStore } from '../../data/ledger/ledgerStore';
import type { BaseServices } from '../../domain/services';
import type { Adapters } from '../adapters';

/** What a feature's services are built from. Building them must be quick: the first screen waits for it. */
export interface FeatureContext {
  adapters: Adapters;
  api: ApiClient;
  services: BaseServices;
  store: LedgerStore;
}
