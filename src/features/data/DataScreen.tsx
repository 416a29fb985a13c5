import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { formatNumber } from '@core/units/number';
import { ExportSheet } from '@features/exchange/ExportSheet';
import { GeofenceList, useGeofenceCount } from '@features/geofences/GeofenceList';
import { LayerList } from '@features/layers/LayerList';
import { NewLayerSheet } from '@features/layers/NewLayerSheet';
import { useLayers } from '@features/layers/useFeatures';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { TrackList, useTrackCount } from '@features/tracks/TrackList';
import { Chips } from '@ui/Chips';
import { IconButton } from '@ui/IconButton';
import { MenuSheet } from '@ui/MenuSheet';
import { Screen } from '@ui/Screen';

const KINDS = ['Layers', 'Tracks', 'Geofences'] as const;

export function DataScreen() {
  const { imports, symbolSets, notices } = useApp();
  const counts = {
    Layers: useLayers().length,
    Tracks: useTrackCount(),
    Geofences: useGeofenceCount(),
  };
  const symbols = useProTool('customSymbols');
  const hasSymbols = useStore(symbolSets, ({ sets }) => sets.length > 0);
  const [kind, setKind] = useState<(typeof KINDS)[number]>('Layers');
  const [sheet, setSheet] = useState<'add' | 'layer' | 'export' | null>(null);
  const close = () => setSheet(null);
  const openSymbols = () => router.push('/symbols');

  const actions = (
    <>
      {Object.values(counts).some(Boolean) && (
        <IconButton
          icon="export-variant"
          label="Export everything"
          onPress={() => setSheet('export')}
        />
      )}
      <IconButton icon="plus" label="Add" onPress={() => setSheet('add')} />
    </>
  );

  return (
    <Screen kind="tab" title="Data" actions={actions} scroll={false}>
      <Chips
        label="Kind of data"
        options={KINDS.map((value) => ({
          value,
          label: counts[value] ? `${value} ${formatNumber(counts[value])}` : value,
        }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'Layers' && <LayerList onCreate={() => setSheet('layer')} />}
      {kind === 'Tracks' && <TrackList />}
      {kind === 'Geofences' && <GeofenceList />}
      {sheet === 'add' && (
        <MenuSheet
          title="Add"
          onClose={close}
          items={[
            { icon: 'layers-plus', title: 'New layer', onPress: () => setSheet('layer') },
            {
              icon: 'tray-arrow-down',
              title: 'Import a file',
              detail: 'KML, GPX, CSV, shapefile and more',
              onPress: () => notices.attempt(imports.pick),
            },
            {
              icon: 'shape-plus-outline',
              title: 'Symbol sets',
              detail: 'Use your own pictures as symbols',
              trailing: symbols.locked ? <ProBadge /> : null,
              onPress: hasSymbols ? openSymbols : symbols.guard(openSymbols),
            },
          ]}
        />
      )}
      {sheet === 'layer' && <NewLayerSheet onCreated={() => setKind('Layers')} onClose={close} />}
      {sheet === 'export' && <ExportSheet subject={{ kind: 'everything' }} onClose={close} />}
    </Screen>
  );
}
