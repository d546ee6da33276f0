import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { reportCrash } from '@/services/crashReports';
import { store } from '@/store';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Takes the whole app's place after a render error, so it brings its own providers. Restarting reads the queue anew. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <Provider store={store}>
      <ThemeProvider>
        <KeyboardProvider>
          <Screen
            title={t('common.appName')}
            footer={<Button icon="refresh" label={t('crash.restart')} onPress={retry} />}
          >
            <EmptyState icon="warning-outline" tone="warning" title={t('crash.title')} text={t('crash.text')} />
          </Screen>
        </KeyboardProvider>
      </ThemeProvider>
    </Provider>
  );
}
