import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ScrollBody } from '@/components/ScrollBody';
import { makeStyles } from '@/theme/makeStyles';
import type { FrameProps } from './EditorForm';

/** The editor's frame beside the week grid. */
export function EditorPane({ title, footer, children, onClose }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.fill}>
      <View style={styles.head}>
        <AppText variant="title" heading={2} style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollBody style={styles.body} footerHeight={0}>
        {children}
      </ScrollBody>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
  },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
