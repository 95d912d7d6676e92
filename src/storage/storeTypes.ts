import type { Services } from '../services';
import type { RecordStore } from './RecordStore';

/** The part of a `Session` that a store takes: its records and the named services. */
export interface StoreDependencies<ServiceName extends keyof Services> {
  records: RecordStore;
  services: Pick<Services, ServiceName>;
}

/** The result of reading a store's records. After `failed`, its load action can run again. */
export type LoadStatus = 'loading' | 'ready' | 'failed';
