import { router } from 'expo-router';

import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';

/** Opens Sign-in, which then comes back to the present screen. */
export const signInAndReturn = () =>
  router.push({ pathname: '/sign-in', params: { then: 'back' } });

/** Stands in for a screen that needs an account. */
export function SignInFirst({ text }: { text: string }) {
  return (
    <EmptyState icon="account-outline" text={text}>
      <Button label="Sign in" onPress={signInAndReturn} />
    </EmptyState>
  );
}
