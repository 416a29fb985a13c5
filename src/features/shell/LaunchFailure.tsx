import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { messageOf } from '@core/errors';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { themes } from '@ui/theme';
import { schemes } from '@ui/tokens';

export function LaunchFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <PaperProvider theme={themes.light}>
      <View style={{ flex: 1, backgroundColor: schemes.light.ground }}>
        <EmptyState
          icon="database-alert-outline"
          text="Backsight could not open your data. Nothing was deleted."
          detail={messageOf(error)}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </View>
    </PaperProvider>
  );
}
