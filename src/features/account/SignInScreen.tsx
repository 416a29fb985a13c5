import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { FormField } from '@ui/FormField';
import { goBack } from '@ui/goBack';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { Segmented } from '@ui/Segmented';
import { Text } from '@ui/Text';
import { useSubmit } from '@ui/useSubmit';

import { CodeStep, type Login } from './CodeStep';
import { ServerProblem } from './ServerProblem';
import { SIGN_IN_WAYS, type SignInWay } from './signInWays';

const METHODS = [
  { value: 'password', label: 'Password' },
  { value: 'code', label: 'One-time code' },
] as const;

/** Leads to the Library or, with `then=back`, to the screen that asked. `way=reset` starts there. */
export function SignInScreen() {
  const { session, notices } = useApp();
  const params = useLocalSearchParams<{ then?: 'back'; way?: 'reset' }>();
  const [way, setWay] = useState<SignInWay>(params.way === 'reset' ? 'reset' : 'password');
  const [awaitingCode, setAwaitingCode] = useState<Login | null>(null);
  const [revealed, setRevealed] = useState(false);
  const { title, intro, action, schema, passwordField } = SIGN_IN_WAYS[way];
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: session.getState().user?.email ?? '', password: '' },
  });

  function finish() {
    const { user } = session.getState();
    notices.show(way === 'reset' ? 'Your new password is set.' : `Signed in as ${user?.email}.`);
    if (params.then === 'back') goBack();
    else router.dismissTo('/');
  }

  const [triedWay, setTriedWay] = useState(way);
  const { submit, busy, error } = useSubmit(() =>
    handleSubmit(async ({ email, password }) => {
      setTriedWay(way);
      if (way === 'password') return session.signInWithPassword(email, password).then(finish);
      await session.sendCode(email);
      setAwaitingCode(passwordField ? { email, password } : { email });
    })(),
  );

  function turnTo(next: SignInWay) {
    clearErrors();
    setWay(next);
  }

  if (awaitingCode) {
    return <CodeStep login={awaitingCode} onBack={() => setAwaitingCode(null)} onDone={finish} />;
  }
  const signingIn = way === 'password' || way === 'code';
  const first = signingIn || params.way === way;
  return (
    <Screen
      kind={first ? 'form' : 'page'}
      title={title}
      onBack={first ? goBack : () => turnTo('password')}
      footer={
        <>
          <ServerProblem error={triedWay === way ? error : undefined} />
          <Button large label={action} busy={busy} onPress={submit} />
        </>
      }
    >
      {signingIn && (
        <Segmented label="Sign in with" options={METHODS} value={way} onChange={turnTo} />
      )}
      <Text tone="muted">{intro}</Text>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={passwordField ? undefined : submit}
      />
      {passwordField && (
        <FormField
          {...passwordField}
          control={control}
          name="password"
          secureTextEntry={!revealed}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
          button={
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide password' : 'Show password'}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
      )}
      {way === 'password' && (
        <>
          <Button kind="text" label="Forgot your password?" onPress={() => turnTo('reset')} />
          <Button kind="outline" label="Create an account" onPress={() => turnTo('create')} />
        </>
      )}
    </Screen>
  );
}
