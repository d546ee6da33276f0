import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { splitLinks } from '@domain/messaging/links';
import { AppText } from '@/components/AppText';
import { saved } from '@/features/sync/errorText';
import type { TextTone } from '@/theme/textColor';

const LINK = { textDecorationLine: 'underline' } as const;

/** In a browser a link is a real one, which opens beside the app. */
function linkProps(url: string): object {
  if (Platform.OS !== 'web') return { onPress: () => void saved(openURL(url)) };
  return {
    href: url,
    hrefAttrs: url.startsWith('tel:') ? undefined : { target: '_blank', rel: 'noopener noreferrer' },
  };
}

export function MessageText({ text, tone, onCopy }: { text: string; tone: TextTone; onCopy(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      tone={tone}
      accessibilityActions={[{ name: 'copy', label: t('messaging.copy') }]}
      onAccessibilityAction={onCopy}
    >
      {splitLinks(text).map((part, index) =>
        part.url ? (
          <Text key={index} role="link" style={LINK} {...linkProps(part.url)}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}
