import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAppSelector } from '@/store/hooks';
import { goHome } from './goHome';

export function DeadLink({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  return (
    <>
      <Banner tone="error" text={reason} />
      <Button label={t(isSignedIn ? 'auth.toApp' : 'auth.toSignIn')} onPress={goHome} />
    </>
  );
}
