import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '@domain/errorCodes';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { authRequests } from '@/services/auth/authRequests';
import { AuthFrame } from './AuthFrame';
import { DeadLink } from './DeadLink';
import { failureCode } from './failureCode';
import { SetupForm } from './SetupForm';
import { useLinkToken } from './useLinkToken';

interface LinkCheck {
  timeZone?: string;
  failure?: ErrorCode;
}

const checkLink = (token: string): Promise<LinkCheck> =>
  authRequests.checkSetupLink(token).catch((error: unknown) => ({ failure: failureCode(error) }));

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const token = useLinkToken();
  const [{ timeZone, failure }, setCheck] = useState<LinkCheck>({});

  useEffect(() => {
    if (token) void checkLink(token).then(setCheck);
  }, [token]);

  function body(): ReactElement {
    if (!token) return <DeadLink reason={t('auth.linkBroken')} />;
    if (failure === 'setup_done') return <DeadLink reason={t('errors.setup_done')} />;
    if (timeZone)
      return <SetupForm token={token} timeZone={timeZone} onSpent={() => setCheck({ failure: 'setup_done' })} />;
    if (!failure) return <LoadingState />;
    return (
      <>
        <Banner tone="error" text={t(`errors.${failure}`)} />
        <Button icon="refresh" label={t('common.retry')} onPress={() => checkLink(token).then(setCheck)} />
      </>
    );
  }

  return (
    <AuthFrame icon="business-outline" title={t('auth.setupTitle')} intro={timeZone && t('auth.setupIntro')}>
      {body()}
    </AuthFrame>
  );
}
