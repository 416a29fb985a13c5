import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';
import { Portal } from 'react-native-paper';

import { createNotices } from '@state/notices';
import { OverScreen } from '@ui/OverScreen';

import { AppContext } from './appContext';
import { GuardedPart, guardScreen as GuardedScreen } from './CrashGuard';

jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  usePathname: () => '/map',
}));
jest.mock('@ui/Icon', () => ({ Icon: () => null }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let broken;
function Fragile() {
  if (broken) throw new Error('Broken');
  return <Text>Mended</Text>;
}

beforeEach(() => {
  broken = true;
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test.each([
  ['a screen', () => <Fragile />],
  [
    'its sheet',
    () => (
      <OverScreen>
        <Fragile />
      </OverScreen>
    ),
  ],
])('a crash in %s shows a way back and a way on', async (_, Content) => {
  render(
    <Portal.Host>
      <GuardedScreen>
        <Content />
      </GuardedScreen>
    </Portal.Host>,
  );
  await screen.findByText('This screen stopped');
  fireEvent.press(screen.getByLabelText('Back'));
  expect(router.back).toHaveBeenCalledTimes(1);

  broken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Mended')).toBeOnTheScreen();
});

test('a crash in one part is told, and leaves the rest of the screen', () => {
  const app: any = { notices: createNotices() };
  render(
    <AppContext value={app}>
      <GuardedPart>
        <Fragile />
      </GuardedPart>
      <Text>The map</Text>
    </AppContext>,
  );
  expect(screen.getByText('The map')).toBeOnTheScreen();
  expect(app.notices.getState().shown).toMatchObject([{ failure: true }]);
});
