import { useSegments } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

import { useStanding } from './useStanding';

/** Asked once for each account on this phone, before anything leaves it. */
export function BackupPrompts() {
  const { backup, notices } = useApp();
  const standing = useStanding();
  // An answer that cannot be stored must still close the sheet.
  const [answeredFor, setAnsweredFor] = useState<string>();
  // Someone who signed in on the way to a purchase is left to finish it first.
  const atHome = useSegments()[0] === '(tabs)';
  if (!atHome || !standing || standing.enabled !== null || answeredFor === standing.user.id)
    return null;

  const answer = (enabled: boolean) => () => {
    setAnsweredFor(standing.user.id);
    void notices.attempt(() => backup.choose({ enabled }));
  };
  const buttons = (
    <Row>
      <Button large grow kind="outline" label="No backup" onPress={answer(false)} />
      <Button large grow label="Turn on backup" onPress={answer(true)} />
    </Row>
  );
  return (
    <Sheet sticky title="Back up your work?" onClose={answer(false)} footer={buttons}>
      <Text>
        Your layers, placemarks, photos and tracks are copied to the account of{' '}
        {standing.user.email}, and whatever it already holds is restored to this phone. Maps are not
        copied.
      </Text>
      <Text tone="muted">You can turn it off, or keep it to Wi-Fi, in Settings.</Text>
    </Sheet>
  );
}
