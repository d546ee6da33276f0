import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { QrCode } from './QrCode';

const LOOPBACK = /^https?:\/\/(([\w-]+\.)*localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:|\/|$)/i;

export function AddressDialog({ address, onClose }: { address: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const isLoopback = LOOPBACK.test(address);
  return (
    <Dialog
      visible
      title={t('accounts.address.open')}
      message={isLoopback ? undefined : t('accounts.address.text')}
      actions={[{ label: t('common.close'), onPress: onClose }]}
      onClose={onClose}
    >
      <QrCode text={address} label={t('accounts.address.picture', { address })} />
      <AppText variant="label" center selectable>
        {address}
      </AppText>
      {isLoopback && (
        <Banner tone="warning" text={t('accounts.address.loopback')} detail={t('accounts.address.loopbackDetail')} />
      )}
    </Dialog>
  );
}
