import { combineReducers, configureStore, createListenerMiddleware, isAnyOf, type Store } from '@reduxjs/toolkit';
import { i18n } from '@/i18n';
import { preferencesRead, preferencesReducer, savePreferences, setLanguage, setTheme } from './preferences';
import { sessionReducer } from './session';

const reducer = combineReducers({ preferences: preferencesReducer, session: sessionReducer });

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(preloadedState?: Partial<RootState>): AppStore {
  const effects = createListenerMiddleware<RootState>();
  effects.startListening({
    matcher: isAnyOf(preferencesRead, setLanguage),
    effect: (_action, { getState }) => void i18n.changeLanguage(getState().preferences.language),
  });
  effects.startListening({
    matcher: isAnyOf(setLanguage, setTheme),
    effect: (_action, { getState }) => savePreferences(getState().preferences),
  });
  return configureStore({ reducer, preloadedState, middleware: (standard) => standard().prepend(effects.middleware) });
}

export const store = createStore();
