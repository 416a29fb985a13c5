import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { listRegions } from '@core/api/catalogue';
import { matcherFor } from '@core/text/search';
import { formatCount } from '@core/units/number';
import { Unanswered } from '@features/online/Unanswered';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { SearchField } from '@ui/SearchField';
import { Sheet } from '@ui/Sheet';

import { CATALOGUE_OFFLINE } from './ItemList';

interface Props {
  region: string | undefined;
  onChange: (region: string | undefined) => void;
  onClose: () => void;
}

export function RegionSheet({ region, onChange, onClose }: Props) {
  const { api } = useApp();
  const [text, setText] = useState('');
  const query = useQuery({
    queryKey: ['catalogue regions'],
    queryFn: ({ signal }) => api.call(listRegions, {}, { signal }),
  });
  const matches = matcherFor(text);
  const row = (name?: string, detail?: string) => (
    <ListRow
      title={name ?? 'Anywhere'}
      detail={detail}
      trailing={name === region ? <Icon name="check" tone="accent" /> : null}
      onPress={() => {
        onClose();
        onChange(name);
      }}
    />
  );
  return (
    <Sheet title="Region" scroll={false} onClose={onClose}>
      <SearchField label="Search regions" value={text} onChangeText={setText} />
      {query.data ? (
        <FlashList
          data={query.data.filter(({ name }) => matches(name))}
          keyExtractor={({ name }) => name}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={row()}
          renderItem={({ item }) => row(item.name, formatCount(item.maps, 'map'))}
        />
      ) : (
        <Unanswered query={query} offlineText={CATALOGUE_OFFLINE} />
      )}
    </Sheet>
  );
}
