import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SHAPES, SYMBOL_COLOURS } from '@core/features/symbols';
import type { GeometryType, LayerSymbol } from '@core/model/layer';
import { capitalised } from '@features/layers/labels';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import type { ChoiceProps } from '@ui/choice';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space, touch } from '@ui/tokens';
import { Touch } from '@ui/Touch';

import { SymbolMark } from './SymbolMark';

function Swatches({
  label,
  options,
  value,
  onChange,
  draw,
}: ChoiceProps<string> & { draw: (value: string) => ReactNode }) {
  const { accent, hairline, tint } = useColours();
  const chosen = { borderColor: accent, borderWidth: 3, backgroundColor: tint };
  return (
    <View style={styles.group}>
      <Text kind="label" tone="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {options.map(({ value: each, label: name }) => (
          <Touch
            key={each}
            role="radio"
            aria-label={name}
            aria-checked={each === value}
            onPress={() => onChange(each)}
            style={[styles.swatch, { borderColor: hairline }, each === value && chosen]}
          >
            {draw(each)}
          </Touch>
        ))}
      </View>
    </View>
  );
}

const SHAPE_OPTIONS = Object.keys(SHAPES).map((value) => ({ value, label: capitalised(value) }));

interface Props {
  symbol: LayerSymbol;
  type: GeometryType;
  onChange: (change: Partial<Pick<LayerSymbol, 'shape' | 'color'>>) => void;
  /** Closes the sheet that holds this, before another screen opens. */
  onLeave: () => void;
}

export function SymbolPicker({ symbol, type, onChange, onLeave }: Props) {
  const sets = useStore(useApp().symbolSets, (state) => state.sets);
  const { locked, guard } = useProTool('customSymbols');
  const shapes = {
    value: symbol.shape,
    onChange: (shape: string) => onChange({ shape }),
    draw: (shape: string) => <SymbolMark symbol={{ ...symbol, shape }} size={30} />,
  };
  const usable = locked ? [] : sets.filter(({ symbols }) => symbols.length);
  return (
    <>
      <Swatches
        label="Colour"
        options={SYMBOL_COLOURS}
        value={symbol.color}
        onChange={(color) => onChange({ color })}
        draw={(color) => <SymbolMark symbol={{ shape: 'circle', color }} type={type} size={30} />}
      />
      {type === 'point' && (
        <>
          <Swatches {...shapes} label="Shape" options={SHAPE_OPTIONS} />
          {usable.map(({ id, name, symbols }) => (
            <Swatches
              {...shapes}
              key={id}
              label={name}
              options={symbols.map((each) => ({ value: each.id, label: each.name }))}
            />
          ))}
          <ListRow
            title="Symbol sets"
            detail="Use your own pictures as symbols"
            trailing={locked ? <ProBadge /> : undefined}
            onPress={() => {
              onLeave();
              guard(() => router.push('/symbols'))();
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: {
    flexBasis: '17.8%',
    maxWidth: 72,
    height: touch.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
