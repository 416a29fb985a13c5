import { useIsFocused } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { RecordingBar } from '@features/tracks/RecordingBar';
import { BarButton } from '@ui/BarButton';
import { useBottomBar } from '@ui/bottomBars';
import { Row } from '@ui/Row';
import { useColours } from '@ui/theme';
import { column, space } from '@ui/tokens';

import { guardScreen } from './CrashGuard';

const TABS = [
  { name: 'index', label: 'Library', icon: 'map-outline' },
  { name: 'data', label: 'Data', icon: 'layers-outline' },
  { name: 'catalogue', label: 'Catalogue', icon: 'store-outline' },
  { name: 'settings', label: 'Settings', icon: 'cog-outline' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { surface, hairline } = useColours();
  const focused = useIsFocused();
  const onLayout = useBottomBar(focused);
  return (
    <View
      onLayout={onLayout}
      style={{
        backgroundColor: surface,
        borderTopWidth: 1,
        borderColor: hairline,
        paddingBottom: insets.bottom,
      }}
    >
      {focused && <RecordingBar />}
      <Row role="tablist" gap="xs" style={[column, { paddingVertical: space.sm }]}>
        {TABS.map(({ name, ...tab }) => (
          <BarButton
            key={name}
            {...tab}
            selected={state.routes[state.index]?.name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Row>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
