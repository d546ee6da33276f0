import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { useFieldStyles } from '@/components/Field';
import { fittedTo, PAPER, smoothPath, withStroke, type Size } from '@/services/signature/drawing';
import { loadInk } from '@/services/signature/loadInk';
import type { Drawing } from '@/services/sync/device';
import { lightColors } from '@/theme/colors';
import { makeStyles } from '@/theme/makeStyles';
import { useStroke } from './useStroke';

interface SignaturePadProps {
  drawing: Drawing;
  isInvalid: boolean;
  onChange(drawing: Drawing): void;
}

/** White paper in both themes, as the stored image is. */
export function SignaturePad({ drawing, isInvalid, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useFieldStyles();
  const [size, setSize] = useState<Size>();
  const ink = useQuery({ queryKey: ['ink'], queryFn: loadInk, structuralSharing: false });
  const Ink = ink.data?.Ink;
  const { gesture, stroke } = useStroke((points) => size && onChange(withStroke(drawing, size, points)));
  const settled = size ? smoothPath(fittedTo(drawing, size).strokes) : '';
  const isBlank = drawing.strokes.length === 0 && stroke.length === 0;

  if (!Ink && ink.isError) {
    const action = { label: t('common.retry'), onPress: () => ink.refetch() };
    return <Banner tone="error" text={t('calls.signOff.padNotLoaded')} action={action} />;
  }
  return (
    <View style={[styles.paper, isInvalid && frame.invalid]}>
      <View style={styles.guide}>
        {!Ink && <ActivityIndicator color={lightColors.textQuiet} aria-label={t('common.loading')} />}
        {Ink && isBlank && (
          <AppText variant="small" center style={styles.invitation}>
            {t('calls.signOff.signHere')}
          </AppText>
        )}
      </View>
      {Ink && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('calls.signOff.pad')}
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={(event) => setSize(event.nativeEvent.layout)}
          >
            <Ink layers={[settled, stroke.length > 0 ? smoothPath([stroke]) : '']} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  paper: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: PAPER,
    overflow: 'hidden',
  },
  guide: {
    height: '78%',
    justifyContent: 'center',
    marginHorizontal: space.xl,
    borderBottomWidth: 1,
    borderBottomColor: lightColors.divider,
  },
  invitation: { color: lightColors.textQuiet },
}));
