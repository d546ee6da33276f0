import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAppSelector } from '@/store/hooks';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { forgetAwaitedCode } from './signIn';

export function SignInScreen(): ReactElement {
  const { user, awaitedCode } = useAppSelector((state) => state.session);
  const [lastEmail, setLastEmail] = useState('');
  if (user) return <Redirect href="/" />;
  if (!awaitedCode) return <EmailStep initialEmail={lastEmail} />;

  const changeEmail = (): Promise<void> => {
    setLastEmail(awaitedCode.email);
    return forgetAwaitedCode();
  };
  return <CodeStep email={awaitedCode.email} onChangeEmail={changeEmail} />;
}
