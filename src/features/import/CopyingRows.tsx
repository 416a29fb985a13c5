import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';
import { Thumb } from '@ui/Thumb';

/** Files that were picked but are not yet on the phone, and so not yet known to be maps. */
export function CopyingRows() {
  const [first, ...rest] = useStore(useApp().imports, (state) => state.copying);
  if (!first) return null;
  return (
    <ListRow
      title={first.name}
      detail={rest.length ? `Copying, with ${rest.length} more to come` : 'Copying'}
      leading={
        <Thumb>
          <ActivityIndicator />
        </Thumb>
      }
    />
  );
}
