import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '@domain/errorCodes';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { openInInstalledApp } from '@/services/auth/installedApp';
import { useAppSelector } from '@/store/hooks';
import { AuthFrame } from './AuthFrame';
import { DeadLink } from './DeadLink';
import { failureCode } from './failureCode';
import { goHome } from './goHome';
import { signIn } from './signIn';
import { useLinkToken } from './useLinkToken';

export function SignInLinkScreen(): ReactElement {
  const token = useLinkToken();
  // A second link opened in the same tab starts afresh.
  return <LinkChoice key={token} token={token} />;
}

/** Mail scanners open links, so nothing is spent until a button is pressed. */
function LinkChoice({ token }: { token?: string }): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector((state) => state.session.user);
  const [failure, setFailure] = useState<ErrorCode>();
  const frame = { icon: 'key-outline', title: t('auth.linkTitle') } as const;

  if (!token || failure === 'code_invalid') {
    return (
      <AuthFrame {...frame}>
        <DeadLink reason={t(token ? 'auth.linkSpent' : 'auth.linkBroken')} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame {...frame} intro={t(openInInstalledApp ? 'auth.linkChoice' : 'auth.linkIntro')}>
      {user && <Banner text={t('auth.linkReplaces', { name: user.displayName })} />}
      {failure && <Banner tone="error" text={t(`errors.${failure}`)} />}
      <Button
        label={t('auth.linkHere')}
        onPress={() => signIn({ token }).then(goHome, (error: unknown) => setFailure(failureCode(error)))}
      />
      {openInInstalledApp && (
        <Button
          variant="outline"
          icon="phone-portrait-outline"
          label={t('auth.linkInApp')}
          onPress={() => openInInstalledApp?.(token)}
        />
      )}
      {user && <Button variant="text" label={t('auth.toApp')} onPress={goHome} />}
    </AuthFrame>
  );
}
