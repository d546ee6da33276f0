import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CODE_DIGITS } from '@domain/accounts/signIn';
import type { ErrorCode } from '@domain/errorCodes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { showToast } from '@/components/showToast';
import { useLanguage } from '@/i18n/useLanguage';
import { AuthFrame } from './AuthFrame';
import { CodeInput } from './CodeInput';
import { failureCode } from './failureCode';
import { sendCode, signIn } from './signIn';

type Problem = `errors.${ErrorCode}` | 'auth.codeIncomplete' | 'auth.codeLocked';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): unknown }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<Problem>();
  const [busy, setBusy] = useState(false);
  // The last digit and the Enter key can arrive before the next render.
  const isChecking = useRef(false);

  async function check(digits: string): Promise<void> {
    if (digits.length < CODE_DIGITS) return setProblem('auth.codeIncomplete');
    if (isChecking.current) return;
    isChecking.current = true;
    setBusy(true);
    await signIn({ email, code: digits }).catch((error: unknown) => {
      const failure = failureCode(error);
      if (failure === 'code_invalid') setCode('');
      setProblem(failure === 'too_many_requests' ? 'auth.codeLocked' : `errors.${failure}`);
    });
    isChecking.current = false;
    setBusy(false);
  }

  function type(digits: string): void {
    if (digits === code) return;
    setCode(digits);
    setProblem(undefined);
    if (digits.length === CODE_DIGITS) void check(digits);
  }

  function resend(): Promise<void> {
    return sendCode(email, language).then(
      () => {
        setCode('');
        setProblem(undefined);
        showToast({ tone: 'success', text: t('auth.resent') });
      },
      (error: unknown) => setProblem(`errors.${failureCode(error)}`),
    );
  }

  return (
    <AuthFrame icon="mail-unread-outline" title={t('auth.codeTitle')}>
      <View>
        <AppText tone="quiet" center>
          {t('auth.codeSentTo', { digits: CODE_DIGITS })}
        </AppText>
        <AppText variant="strong" center>
          {email}
        </AppText>
      </View>
      <CodeInput
        value={code}
        error={problem && t(problem, { digits: CODE_DIGITS })}
        onChange={type}
        onSubmit={() => check(code)}
      />
      <Button label={t('auth.signIn')} onPress={() => check(code)} busy={busy} />
      <View>
        <Button variant="text" label={t('auth.resend')} onPress={resend} />
        <Button variant="text" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </View>
    </AuthFrame>
  );
}
