import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  /** Says what to do next. */
  text: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, text, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} />
      {title ? (
        <AppText variant="strong" heading={2} center style={styles.text}>
          {title}
        </AppText>
      ) : null}
      <AppText tone="quiet" center style={styles.text}>
        {text}
      </AppText>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  text: { width: '100%', maxWidth: size.dialog },
}));
