import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ToastHost } from '@/components/ToastHost';
import { i18n } from '@/i18n';
import { createStore } from '@/store';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { route } from './routerMock';

/** Renders with a fresh store, the theme, the texts and toasts. Give `user` to be signed in, `params` for the route. */
export function renderScreen(ui, { language = 'en', theme = 'light', user = undefined, params = {} } = {}) {
  route.params = params;
  void i18n.changeLanguage(language);
  const store = createStore({
    preferences: { language, theme },
    session: user ? { status: 'signedIn', user } : { status: 'signedOut' },
  });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ThemeProvider>
        {children}
        <ToastHost />
      </ThemeProvider>
    </Provider>
  );
  return { store, ...render(ui, { wrapper }) };
}
