import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { LonLat } from '@core/geo/types';
import { PlanError } from '@core/plans';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { IconButton } from '@ui/IconButton';
import { TextField } from '@ui/TextField';
import { space } from '@ui/tokens';

import { Readings } from './Readings';
import { useExamplePlace } from './useExamplePlace';
import { type Outcome, tryReading } from './useReadCoordinate';

export type Entry = 'empty' | 'unread' | 'asking' | 'read';

interface Props {
  label: string;
  /** Shown in the user's format. `onChange` is silent until it is edited, so it keeps every digit. */
  initial?: LonLat | null;
  /** Null until the text reads as one place. */
  onChange: (at: LonLat | null) => void;
  /** How far the entry has come, for a screen that must make room for the question. */
  onEntry?: (entry: Entry) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

/** Takes a coordinate in any format, shows how it was read, and asks where it reads several ways. */
export function CoordinateField({ label, initial, onChange, onEntry, onSubmit, autoFocus }: Props) {
  const { coordinates } = useApp();
  const example = coordinates.format(useExamplePlace());
  const [text, setText] = useState(() => (initial ? coordinates.format(initial) : ''));
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [chosen, setChosen] = useState<LonLat | null>(null);
  const [typing, setTyping] = useState(false);

  function choose(at: LonLat | null, entry: Entry = 'read'): void {
    setChosen(at);
    onChange(at);
    onEntry?.(entry);
  }

  function type(typed: string): void {
    const next = typed.trim() ? tryReading(coordinates.read, typed) : null;
    const [first, second] = next?.readings ?? [];
    setText(typed);
    setTyping(true);
    setOutcome(next);
    if (second) choose(null, 'asking');
    else if (first) choose(first.at);
    else choose(null, next ? 'unread' : 'empty');
  }

  const { readings = [], problem } = outcome ?? {};
  const locked = problem instanceof PlanError;
  const advice =
    outcome && !readings.length && !locked
      ? (outcome.problem?.message ?? `Type both parts of a coordinate, such as ${example}.`)
      : undefined;

  return (
    <View style={{ gap: space.xs }}>
      <TextField
        label={label}
        value={text}
        placeholder={example}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        control={text ? <IconButton icon="close" label="Clear" onPress={() => type('')} /> : null}
        // Half a coordinate is no mistake while it is still being typed.
        hint={advice}
        error={typing ? undefined : advice}
        onChangeText={type}
        onBlur={() => setTyping(false)}
        onSubmitEditing={() => (outcome ? chosen : text) && onSubmit?.()}
      />
      {locked && (
        <Banner
          icon="lock-outline"
          text={problem.message}
          action={{ label: 'See plans', onPress: () => router.push('/plans?tool=proCoordinates') }}
        />
      )}
      <Readings readings={readings} chosen={chosen} onChoose={choose} />
    </View>
  );
}
