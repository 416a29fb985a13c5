import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBar } from '@ui/bottomBars';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { column, schemes, space, touch } from '@ui/tokens';

interface Props {
  title: string;
  actions: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer, dark in either theme. */
export function DarkStage({ title, actions, footer, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const onLayout = useBottomBar();
  return (
    <View role="dialog" aria-modal aria-label={title} style={[styles.stage, { paddingTop: top }]}>
      <StatusBar style="light" />
      <Row gap="xs" style={styles.header}>
        <IconButton tone="onControl" icon="close" label="Close" onPress={onClose} />
        <Text role="heading" kind="heading" tone="onControl" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        {actions}
      </Row>
      <View style={styles.fill}>{children}</View>
      <Row style={[styles.footer, { paddingBottom: bottom + space.lg }]} onLayout={onLayout}>
        {footer}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: schemes.dark.ground },
  fill: { flex: 1, overflow: 'hidden' },
  header: { minHeight: touch.walking + space.sm, paddingHorizontal: space.xs },
  footer: { ...column, padding: space.lg },
});
