import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import type { Tab } from './tabs';

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  unread: number;
  onPress: () => void;
}

export function TabButton({ tab, selected, unread, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`shell.tabs.${tab.label}`);
  const tone = selected ? 'primary' : 'quiet';
  return (
    <Touchable
      // VoiceOver has no tab role, and would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      aria-label={unread > 0 ? t('shell.tabUnread', { tab: label, count: unread }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={tab.icon} size={26} tone={tone} />
      <AppText
        variant="badge"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={!selected && styles.resting}
      >
        {label}
      </AppText>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unread} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ fonts, space }) => ({
  // Equal shares, except that a long label may take more than a quarter of a small phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
  },
  resting: { fontFamily: fonts.regular },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: space.xs },
}));
