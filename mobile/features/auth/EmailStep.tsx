import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '@domain/accounts/signIn';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/ControlledTextField';
import { useSinglePress } from '@/hooks/useSinglePress';
import { useLanguage } from '@/i18n/useLanguage';
import { serverUrl } from '@/services/api/serverUrl';
import { useAppSelector } from '@/store/hooks';
import { AuthFrame } from './AuthFrame';
import { emailInput } from './emailInput';
import { failureCode } from './failureCode';
import { FarewellNotice } from './FarewellNotice';
import { sendCode } from './signIn';

export function EmailStep({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const farewell = useAppSelector((state) => state.session.farewell);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { press: submit, slow } = useSinglePress(
    handleSubmit(({ email }) =>
      sendCode(email, language).catch((error: unknown) => setError('email', { message: failureCode(error) })),
    ),
  );

  if (!serverUrl) {
    return (
      <AuthFrame icon="cloud-offline-outline" title={t('auth.signIn')}>
        <Banner tone="error" text={t('auth.noServer')} detail={t('auth.noServerDetail')} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame icon="sparkles-outline" title={t('auth.signIn')} intro={t('auth.intro')}>
      {farewell && <FarewellNotice {...farewell} />}
      <ControlledTextField
        {...emailInput}
        control={control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t('auth.sendCode')} onPress={submit} busy={slow} />
      <AppText variant="small" tone="quiet" center>
        {t('auth.noSignUp')}
      </AppText>
    </AuthFrame>
  );
}
