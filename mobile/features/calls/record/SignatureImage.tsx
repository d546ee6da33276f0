import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { PAPER, SIGNATURE_IMAGE } from '@/services/signature/drawing';
import { makeStyles } from '@/theme/makeStyles';

interface SignatureImageProps {
  /** Tells one signature from another in the cache. */
  name: unknown;
  load(): Promise<Uint8Array>;
}

const dataUri = (png: Uint8Array): string =>
  `data:image/png;base64,${btoa(Array.from(png, (byte) => String.fromCharCode(byte)).join(''))}`;

export function SignatureImage({ name, load }: SignatureImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, isError, refetch } = useQuery({
    queryKey: ['signature', name],
    queryFn: async () => dataUri(await load()),
    // A signature never changes: only one that failed is asked for again.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
  if (isError && !data) {
    const action = { label: t('common.retry'), onPress: () => refetch() };
    return <Banner tone="neutral" icon="cloud-offline-outline" text={t('calls.signatureNotLoaded')} action={action} />;
  }
  return (
    <View style={styles.paper}>
      {data && (
        <Image accessible accessibilityLabel={t('calls.signatureImage')} source={{ uri: data }} style={styles.image} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  paper: {
    width: '100%',
    maxWidth: size.dialog,
    aspectRatio: SIGNATURE_IMAGE.width / SIGNATURE_IMAGE.height,
    marginTop: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: PAPER,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
}));
