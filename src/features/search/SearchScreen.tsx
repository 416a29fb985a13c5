import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Details } from '@ui/Details';
import { EmptyState } from '@ui/EmptyState';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { SearchField } from '@ui/SearchField';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';

import { SearchNotes } from './SearchNotes';
import { useDetailWithDistance } from './useDetailWithDistance';
import { type Result, useResultGroups } from './useResultGroups';
import { useSearch } from './useSearch';

const EXAMPLES = [
  ['Address', '25 Market Street'],
  ['Town, peak or lake', 'Mount Hood'],
  ['Three words', 'maple-river-stone'],
  ['Coordinate', '44.35, -121.75'],
  ['Your own data', 'Culvert 12'],
] as const;

function ResultRow({ result }: { result: Result }) {
  const { name, icon, open } = result;
  const detail = useDetailWithDistance(result);
  return <ListRow title={name} detail={detail} leading={<Icon name={icon} />} onPress={open} />;
}

export function SearchScreen() {
  const { search: store } = useApp();
  const text = useStore(store, (state) => state.text);
  const [submitted, setSubmitted] = useState(false);
  const search = useSearch(text);
  const groups = useResultGroups(search);
  const { busy, error, foreign, hyphenated, coordinate, places } = search;
  const credits = [...new Set(places.map(({ credit }) => credit))];

  function type(typed: string) {
    setSubmitted(false);
    store.setState({ text: typed });
  }

  const openIfCertain = useEffectEvent(() => {
    const [only, another] = groups.flatMap(([, results]) => results);
    if (only && !another && !only.guess) only.open();
  });
  useEffect(() => {
    if (submitted && !busy) openIfCertain();
  }, [submitted, busy]);

  const nothing = busy ? (
    <EmptyState icon="busy" text="Searching…" />
  ) : (
    <EmptyState
      icon="map-search-outline"
      text="Nothing found."
      detail={
        hyphenated
          ? 'These three words are not a Backsight address. Check their spelling and order.'
          : 'Check the spelling, or try the nearest town or a coordinate.'
      }
    />
  );

  return (
    <Screen title="Search">
      <SearchField
        autoFocus
        selectTextOnFocus
        label="Address, place, three words or coordinate"
        value={text}
        onChangeText={type}
        onSubmitEditing={() => setSubmitted(true)}
      />
      {text.trim() ? (
        <>
          <SearchNotes search={search} onRetype={type} />
          {groups.map(([title, results]) => (
            <Section key={title} title={title}>
              {results.map((result, index) => (
                <ResultRow key={index} result={result} />
              ))}
            </Section>
          ))}
          {credits.length > 0 && (
            <Text kind="caption" tone="muted">
              Places: {credits.join('; ')}
            </Text>
          )}
          {!groups.length && !error && !foreign && !coordinate.problem && nothing}
        </>
      ) : (
        <Section title="For example">
          <Details rows={EXAMPLES} />
        </Section>
      )}
    </Screen>
  );
}
