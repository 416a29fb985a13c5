import { router } from 'expo-router';

import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState icon="sign-direction-remove" text="This link leads nowhere in Backsight.">
        <Button label="Open the Library" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
