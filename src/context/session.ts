import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand';
import type { Apis } from '../api/apis';
import { findPreferredLanguage } from '../domain/languages';
import { createDefaultSettings } from '../domain/settings';
import { createI18n } from '../i18n/i18n';
import type { Services } from '../services';
import { RecordStore } from '../storage/RecordStore';
import type { SettingsState } from '../storage/settingsStore';
import { createSettingsStore, settingsRecordType } from '../storage/settingsStore';

/** The state that lives from launch until the app exits or the user clears all data. */
export interface Session {
  services: Services;
  apis: Apis;
  i18n: I18n;
  queryClient: QueryClient;
  records: RecordStore;
  settingsStore: StoreApi<SettingsState>;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Returns the session's one instance of `createResource`, creating it on first use. */
  getResource: <Resource>(createResource: (session: Session) => Resource) => Resource;
  /** Erases the user's data and ends the session. Rejects, still usable, if erasing fails. */
  clearAllData: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests fail instead of pausing while offline, so that screens can offer a next step.
      // Results are few and small, and are kept for the session in case the signal drops.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Reads the settings and loads their language. Makes no network call. */
export async function openSession(services: Services): Promise<Session> {
  const records = new RecordStore(services.storage);
  const settings =
    (await records.readRecord(settingsRecordType)) ??
    createDefaultSettings(services.createId(), findPreferredLanguage(services.device.locales));
  const abortController = new AbortController();
  const { signal } = abortController;
  const resources = new Map<unknown, unknown>();

  const session: Session = {
    services,
    apis: services.createApis({ installId: settings.installId, signal }),
    i18n: await createI18n(settings.language),
    queryClient: createQueryClient(),
    records,
    settingsStore: createSettingsStore(records, settings),
    signal,
    getResource: <Resource>(createResource: (session: Session) => Resource) => {
      if (!resources.has(createResource)) {
        resources.set(createResource, createResource(session));
      }
      return resources.get(createResource) as Resource;
    },
    clearAllData: async () => {
      await services.photos.removeAll();
      await records.clearAndClose();
      abortController.abort();
      session.queryClient.clear();
    },
  };
  return session;
}
