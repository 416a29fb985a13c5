import { useState } from 'react';

import { CODE_DIGITS, CODE_MINUTES } from '@core/api/account';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { TextField } from '@ui/TextField';
import { useHardwareBack } from '@ui/useHardwareBack';
import { useSubmit } from '@ui/useSubmit';

import { ServerProblem } from './ServerProblem';

export interface Login {
  email: string;
  password?: string;
}

interface Props {
  login: Login;
  onBack: () => void;
  onDone: () => void;
}

export function CodeStep({ login, onBack, onDone }: Props) {
  const { session } = useApp();
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  const [tried, setTried] = useState<string>();
  useHardwareBack(onBack);
  const check = useSubmit(async (typed: string) => {
    setTried(typed);
    await session.signInWithCode({ ...login, code: typed });
    onDone();
  });
  const resend = useSubmit(async () => {
    await session.sendCode(login.email);
    setCode('');
    setResent(true);
  });

  function onChangeText(typed: string) {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_DIGITS);
    setCode(digits);
    if (digits.length === CODE_DIGITS && digits !== code) void check.submit(digits);
  }

  return (
    <Screen
      title="Check your e-mail"
      onBack={onBack}
      footer={
        <>
          <ServerProblem error={resend.error} />
          <Button large label="Continue" busy={check.busy} onPress={() => check.submit(code)} />
        </>
      }
    >
      <Text>
        We sent {resent ? 'a new' : 'a'} code to <Text kind="strong">{login.email}</Text>. It works
        once, for {CODE_MINUTES} minutes.
      </Text>
      <TextField
        autoFocus
        label="Code"
        hint="If it has not come, look in your spam folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={code === tried ? check.error : undefined}
        onChangeText={onChangeText}
      />
      <Button kind="text" label="Send a new code" busy={resend.busy} onPress={resend.submit} />
    </Screen>
  );
}
