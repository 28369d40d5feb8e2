import { Uniwind } from 'uniwind';
import { localeSchema, type Locale } from '@portal/contract/common';
import { i18n } from '@/locales';
import { deviceStorage } from '@/storage/storage';
import { store, type AppState } from '@/store';
import { settingsChanged, settingsSchema, type Settings } from '@/store/settings';
import { deviceLanguage } from './deviceLanguage';

const STORAGE_KEY = 'settings';

// Asked once, since a selector runs on every change in the store.
const deviceLocale = localeSchema.catch('uz').parse(deviceLanguage());

/** The student's choice on this phone, else the phone's language if we have it, else Uzbek. */
export const selectLocale = ({ settings }: AppState): Locale => settings.locale ?? deviceLocale;

function apply() {
  const state = store.getState();
  Uniwind.setTheme(state.settings.theme);
  void i18n.changeLanguage(selectLocale(state));
  globalThis.document?.documentElement.setAttribute('lang', selectLocale(state));
}

export async function restorePreferences(): Promise<void> {
  store.dispatch(settingsChanged((await deviceStorage.read(STORAGE_KEY, settingsSchema)) ?? {}));
  apply();
}

export function changeSettings(change: Partial<Settings>): void {
  store.dispatch(settingsChanged(change));
  if ('theme' in change || 'locale' in change) apply();
  void deviceStorage.writeIfPossible(STORAGE_KEY, store.getState().settings);
}
