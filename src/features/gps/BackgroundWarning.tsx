import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

export function BackgroundWarning() {
  const { backgroundConsent, position, notices, platform } = useApp();
  const { answer } = useStore(backgroundConsent);
  if (!answer) return null;

  const allow = async () => {
    await position.requestBackground();
    // The system asks only once, and after that refuses without a word.
    if (!position.getState().background) {
      notices.show('Location is still allowed only while Backsight is open.', {
        label: 'Open settings',
        run: platform.device.openSystemSettings,
      });
    }
    answer(true);
  };

  return (
    <Sheet
      title="Keep going if the app is closed?"
      onClose={() => answer(false)}
      footer={
        <>
          <Button large label="Allow all the time" onPress={() => notices.attempt(allow)} />
          <Button large kind="outline" label="Continue without" onPress={() => answer(true)} />
        </>
      }
    >
      <Text>
        Backsight may use your location only while it is open. Recording and geofences go on with
        the screen off, but they stop if you or the phone close the app.
      </Text>
      <Text>
        Allow location all the time, and Backsight uses it to record your track and watch your
        geofences even when the app is closed.
      </Text>
    </Sheet>
  );
}
