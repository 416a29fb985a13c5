import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBar } from './bottomBars';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { column, lifted, radius, space, touch } from './tokens';

interface Props {
  title: string;
  /** A `tab` has a large title; a `page` has a back arrow and a `form` a cross. */
  kind?: 'tab' | 'page' | 'form';
  onBack?: () => void;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** The main actions, held at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Content that scrolls by itself may take the whole width of a tablet. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  kind = 'page',
  onBack = goBack,
  actions,
  footer,
  scroll = true,
  wide,
  children,
}: Props) {
  const { ground, surface } = useColours();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const keepClear = useBottomBar(useIsFocused() && Boolean(footer));
  const tab = kind === 'tab';
  const bottom = tab || footer ? 0 : insets.bottom;
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, edges, { backgroundColor: ground }]}>
      <Row gap="xs" style={[styles.header, tab && styles.tabHeader, wide && styles.wide]}>
        {kind === 'page' && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
        {kind === 'form' && <IconButton icon="close" label="Close" onPress={onBack} />}
        <Text
          role="heading"
          kind={tab ? 'title' : 'heading'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </Row>
      {scroll ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          tabIndex={0}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: bottom + space.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, styles.body, wide && styles.wide, { paddingBottom: bottom }]}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => {
            keepClear(event);
            setFooterHeight(event.nativeEvent.layout.height);
          }}
          style={[
            styles.footer,
            { backgroundColor: surface, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...column, minHeight: touch.walking + space.sm, paddingHorizontal: space.xs },
  title: { flex: 1, paddingVertical: space.xs },
  wide: { maxWidth: '100%' },
  tabHeader: { paddingLeft: space.lg, marginTop: space.sm },
  body: { ...column, flexGrow: 1, paddingHorizontal: space.lg, gap: space.md },
  footer: {
    ...column,
    ...lifted,
    padding: space.lg,
    gap: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
