import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useLivePosition } from '@features/gps/useLivePosition';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ChoiceSheet } from '@ui/ChoiceSheet';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { EmptyState } from '@ui/EmptyState';
import { goBack } from '@ui/goBack';
import { Screen } from '@ui/Screen';
import { useHardwareBack } from '@ui/useHardwareBack';

import { PointsEditor } from './PointsEditor';

export function PlaceScreen() {
  const { placing, library, notices } = useApp();
  const { mapId, picture, error } = useStore(placing);
  const map = useStore(library, ({ maps }) => maps[mapId ?? '']);
  const [asking, setAsking] = useState<'page' | 'discard' | null>(null);
  const draft = map?.draftPlacement ?? map?.placement;
  useLivePosition({ ask: false });

  function leave() {
    goBack();
    if (map) void notices.attempt(placing.leave);
  }

  const close = map?.placement && map.draftPlacement ? () => setAsking('discard') : leave;
  useHardwareBack(close, useIsFocused());

  function content() {
    if (!map || !draft)
      return <EmptyState icon="image-outline" text="Import a picture to place it." />;
    if (picture)
      return <PointsEditor key={picture.path} map={map} draft={draft} picture={picture} />;
    if (!error) return <EmptyState icon="busy" text="Opening the picture" />;
    return (
      <EmptyState icon="image-broken-variant" text="The picture did not open." detail={error}>
        <Button label="Try again" onPress={() => placing.open(map.id)} />
      </EmptyState>
    );
  }

  const pageCount = picture?.pageCount ?? 1;
  const pageButton = pageCount > 1 && draft?.points.length === 0 && (
    <Button
      kind="text"
      label={`Page ${draft.pageIndex + 1} of ${pageCount}`}
      onPress={() => setAsking('page')}
    />
  );

  return (
    <Screen
      kind="form"
      scroll={false}
      title={map?.placement ? 'Correct its points' : 'Place it yourself'}
      actions={pageButton}
      onBack={close}
    >
      {content()}
      {asking === 'page' && (
        <ChoiceSheet
          label="Page to place"
          options={Array.from({ length: pageCount }, (_, value) => ({
            value,
            label: `Page ${value + 1}`,
          }))}
          value={draft?.pageIndex ?? 0}
          onChange={(pageIndex) => notices.attempt(() => placing.turnTo(pageIndex))}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'discard' && (
        <ConfirmSheet
          danger
          title="Discard your corrections?"
          message="The map stays where it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={leave}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
