import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { Farewell } from '@/services/auth/storedSession';

/** Why the last person was signed out, and what becomes of the work they had not sent. */
export function FarewellNotice({ cause, waiting }: Farewell): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {cause !== 'chosen' && <Banner tone="warning" text={t(`errors.${cause}`)} />}
      {waiting > 0 && (
        <Banner
          icon="cloud-upload-outline"
          text={t('auth.waiting', { count: waiting })}
          detail={t(cause === 'account_disabled' ? 'auth.waitingDisabled' : 'auth.waitingDetail')}
        />
      )}
    </>
  );
}
