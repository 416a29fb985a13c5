import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useColours } from './theme';
import { type Colours, font } from './tokens';

const kinds = StyleSheet.create({
  title: { fontFamily: font.bold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: font.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: font.bold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: font.bold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: keyof Colours;
}

export function Text({ kind = 'body', tone = 'ink', style, ...props }: Props) {
  const color = useColours()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={kind === 'title' ? 1.3 : kind === 'heading' ? 1.6 : 2}
      {...props}
      style={[kinds[kind], { color, fontVariant: ['tabular-nums'] }, style]}
    />
  );
}
