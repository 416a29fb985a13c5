import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { AccountPrompts } from '@features/account/AccountPrompts';
import { ServerQueries } from '@features/account/ServerQueries';
import { BackupPrompts } from '@features/backup/BackupPrompts';
import { ExchangePrompts } from '@features/exchange/ExchangePrompts';
import { PositionPrompts } from '@features/gps/PositionPrompts';
import { ImportPrompts } from '@features/import/ImportPrompts';
import { DraftPrompt } from '@features/placemark/DraftPrompt';
import { themes } from '@ui/theme';
import { schemes } from '@ui/tokens';

import { useApp } from './appContext';
import { GuardedPart, guardScreen } from './CrashGuard';
import { Toasts } from './Toasts';

/** What may have to be asked on any screen. */
const PROMPTS = [
  ImportPrompts,
  ExchangePrompts,
  DraftPrompt,
  PositionPrompts,
  AccountPrompts,
  BackupPrompts,
];

export function RootLayout() {
  const { settings, platform } = useApp();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useStore(settings, ({ theme }) => (theme === 'system' ? system : theme));
  const ground = { flex: 1, backgroundColor: schemes[scheme].ground };

  return (
    <GestureHandlerRootView style={ground}>
      <KeyboardProvider>
        <PaperProvider theme={themes[scheme]}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <platform.engineHost.View />
          <ServerQueries>
            {/* Sheets open in this inner host, which leaves toasts on top of them. */}
            <Portal.Host>
              <Stack
                screenLayout={guardScreen}
                screenOptions={{ headerShown: false, contentStyle: ground }}
              />
              {PROMPTS.map((Prompts, index) => (
                <GuardedPart key={index}>
                  <Prompts />
                </GuardedPart>
              ))}
            </Portal.Host>
          </ServerQueries>
          <Toasts />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
