import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import { getI18n } from '../../services/i18n/getI18n';
import { createStores } from '../../services/storage/createStores';

const ServicesContext = createContext(null);
const I18nContext = createContext(null);

/** Provides the device services, the stores built on them, and the current language. */
export function ServicesProvider({ services, children }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const language = useStore(context.stores.settings, (state) => state.settings.language);
  return (
    <ServicesContext value={context}>
      <I18nContext value={getI18n(language)}>{children}</I18nContext>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext).services;
}

export function useStores() {
  return useContext(ServicesContext).stores;
}

export function useI18n() {
  return useContext(I18nContext);
}

export function useSettings() {
  return useStore(useStores().settings, (state) => state.settings);
}

/** @param {'calculations'|'projects'|'documents'|'equipment'} kind */
export function useRecords(kind) {
  return useStore(useStores()[kind], (state) => state.records);
}

/** Returns the record with this id, or null if there is none. */
export function useRecord(kind, id) {
  return useStore(useStores()[kind], (state) =>
    id ? (state.records.find((record) => record.id === id) ?? null) : null,
  );
}
