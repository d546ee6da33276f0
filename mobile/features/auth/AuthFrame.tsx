import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Screen } from '@/components/Screen';
import { makeStyles } from '@/theme/makeStyles';

interface AuthFrameProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  intro?: string;
}

/** The page that every step before sign-in shares: one narrow column, with the language switch under it. */
export function AuthFrame({ icon, title, intro, children }: AuthFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen title={t('common.appName')} subtitle={t('auth.tagline')} pageTitle={title}>
      <View style={styles.column}>
        <View style={styles.heading}>
          <IconDisc icon={icon} />
          <AppText variant="display" heading={2} center maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {intro ? (
            <AppText tone="quiet" center>
              {intro}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
      <View style={styles.languages}>
        <LanguageSwitch />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { flexGrow: 1, width: '100%', maxWidth: size.dialog, alignSelf: 'center', gap: space.lg },
  heading: { gap: space.sm, paddingTop: space.lg },
  languages: { alignSelf: 'center', maxWidth: '100%' },
}));
