import { signInAndReturn } from '@features/account/SignInFirst';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { useSubmit } from '@ui/useSubmit';

export function RestoreButton() {
  const { purchases, notices, ownerId } = useApp();
  const { submit, busy } = useSubmit(() =>
    notices.attempt(async () => {
      if (!ownerId()) return signInAndReturn();
      const held = await purchases.restore();
      notices.show(
        held
          ? 'Your purchases are restored.'
          : 'This phone’s store account has nothing to restore.',
      );
    }),
  );
  return <Button kind="outline" label="Restore purchases" busy={busy} onPress={submit} />;
}
