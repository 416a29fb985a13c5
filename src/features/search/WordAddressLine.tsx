import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { getThreeWords } from '@core/api/search';
import { messageOf } from '@core/errors';
import { wrap180 } from '@core/geo/angles';
import type { LonLat } from '@core/geo/types';
import { writeThreeWords } from '@core/search/threeWords';
import { useApp } from '@features/shell/appContext';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { space, touch } from '@ui/tokens';

export function WordAddressLine({ at: [lon, lat] }: { at: LonLat }) {
  const { api, platform, notices } = useApp();
  const { data: words, error } = useQuery({
    queryKey: ['words at', lon, lat],
    queryFn: ({ signal }) => api.call(getThreeWords, { at: [wrap180(lon), lat] }, { signal }),
    select: writeThreeWords,
    staleTime: Infinity,
  });

  async function copy(text: string) {
    await platform.device.copyText(text);
    notices.show(`Copied ${text}`);
  }

  return (
    <Row style={{ minHeight: touch.least, marginRight: -space.md }}>
      <View style={{ flex: 1 }}>
        <Text kind="caption" tone="muted">
          Three-word address
        </Text>
        <Text kind={words ? 'strong' : 'body'} tone={words ? 'ink' : 'muted'}>
          {words ?? (error ? messageOf(error) : 'Looking it up…')}
        </Text>
      </View>
      {words ? (
        <IconButton
          icon="content-copy"
          label="Copy the three words"
          onPress={() => notices.attempt(() => copy(words))}
        />
      ) : null}
    </Row>
  );
}
