import { useQuery } from '@tanstack/react-query';
import { Linking, View } from 'react-native';
import { useStore } from 'zustand';

import { listOnlineSources } from '@core/api/catalogue';
import { NEEDS_CONNECTION } from '@core/api/errors';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';

import { SourceRow } from './SourceRow';
import { Unanswered } from './Unanswered';

const GOOGLE_PAGES = {
  'Google’s terms': 'https://maps.google.com/help/terms_maps/',
  'Privacy policy': 'https://policies.google.com/privacy',
};

export function OnlineSourcesScreen() {
  const { api, onlineSources, connection, notices } = useApp();
  const online = useStore(connection, (state) => state.online);
  const query = useQuery({
    queryKey: ['online sources'],
    async queryFn({ signal }) {
      const sources = await api.call(listOnlineSources, {}, { signal });
      await onlineSources.refresh(sources);
      return sources;
    },
  });

  return (
    <Screen title="Online sources">
      {online && query.data ? (
        <>
          <Text tone="muted">
            These maps work only with a connection. They take no storage and do not count as
            imports.
          </Text>
          <View>
            {query.data.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </View>
          <Text kind="small" tone="muted">
            Google’s maps are used under Google’s terms and privacy policy, which do not allow
            tracing from them.
          </Text>
          <Row>
            {Object.entries(GOOGLE_PAGES).map(([label, url]) => (
              <Button
                key={url}
                grow
                kind="text"
                label={label}
                onPress={() => notices.attempt(() => Linking.openURL(url))}
              />
            ))}
          </Row>
        </>
      ) : (
        <Unanswered query={query} offlineText={NEEDS_CONNECTION} />
      )}
    </Screen>
  );
}
