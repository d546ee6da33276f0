import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadEarlierMessagesProps } from 'react-native-gifted-chat';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';

interface OlderMessages {
  props: LoadEarlierMessagesProps;
  render(): ReactElement;
}

/** The top of a thread: it loads by itself on scrolling, and after a failure waits for a tap. */
export function useOlderMessages(loadOlder: (() => Promise<unknown>) | undefined): OlderMessages {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'loading' | 'failed'>('idle');

  function load(): void {
    setState('loading');
    loadOlder?.().then(
      () => setState('idle'),
      () => setState('failed'),
    );
  }

  return {
    props: {
      isAvailable: !!loadOlder,
      isLoading: state === 'loading',
      isInfiniteScrollEnabled: state === 'idle',
      onPress: load,
    },
    render: () => (
      <>
        {state === 'failed' && (
          <AppText variant="small" tone="quiet" center>
            {t('messaging.olderFailed')}
          </AppText>
        )}
        <Button variant="text" label={t('messaging.older')} busy={state === 'loading'} onPress={load} />
      </>
    ),
  };
}
