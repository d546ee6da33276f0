import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

export function LoadingState({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText tone="quiet" center>
        {text ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
}));
