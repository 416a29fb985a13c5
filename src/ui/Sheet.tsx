import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBar } from './bottomBars';
import { OverScreen } from './OverScreen';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useColours } from './theme';
import { column, radius, space } from './tokens';
import { useHardwareBack } from './useHardwareBack';

interface Props extends SheetHeaderProps {
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself; the sheet is then at full height. */
  scroll?: boolean;
  /** A stray tap beside the sheet does not close it. For sheets that hold typed text. */
  sticky?: boolean;
  children: ReactNode;
}

/**
 * A modal sheet at the bottom of the screen, open for as long as it is mounted. It waits on no
 * animation, because Paper's own dialogs stick when the phone's animations are off.
 */
export function Sheet({ footer, scroll = true, sticky, children, ...header }: Props) {
  const { scrim, surface } = useColours();
  const insets = useSafeAreaInsets();
  const onLayout = useBottomBar();
  useHardwareBack(header.onClose);
  return (
    <OverScreen>
      <KeyboardAvoidingView
        accessibilityViewIsModal
        behavior="padding"
        style={[styles.stage, { backgroundColor: scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={sticky ? undefined : header.onClose}
          style={{ flexGrow: scroll ? 1 : 0, minHeight: insets.top + 2 * space.xl }}
        />
        <View
          role="dialog"
          aria-modal
          aria-label={header.title}
          onLayout={onLayout}
          style={[
            styles.sheet,
            !scroll && styles.stage,
            { backgroundColor: surface, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <SheetHeader {...header} />
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.stage, styles.content]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </OverScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  sheet: {
    ...column,
    flexShrink: 1,
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: space.md },
  footer: { gap: space.sm, paddingTop: space.md },
});
