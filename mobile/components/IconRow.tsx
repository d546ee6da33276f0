import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { TextTone } from '@/theme/textColor';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconRowProps {
  icon: IconName;
  text: string;
  tone?: TextTone;
  numberOfLines?: number;
}

export function IconRow({ icon, text, tone = 'quiet', numberOfLines }: IconRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <AppText variant="small" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ typography }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  icon: { minHeight: typography.small.lineHeight, justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
