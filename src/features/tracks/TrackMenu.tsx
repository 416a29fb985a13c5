import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SYMBOL_COLOURS } from '@core/features/symbols';
import { formatCount } from '@core/units/number';
import { ExportSheet } from '@features/exchange/ExportSheet';
import { useApp } from '@features/shell/appContext';
import { ChoiceSheet } from '@ui/ChoiceSheet';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { MenuSheet } from '@ui/MenuSheet';
import { PromptSheet } from '@ui/PromptSheet';

import { useTrackActions } from './useTrackActions';
import { colourOf } from './useTracks';

type Step = 'menu' | 'rename' | 'colour' | 'export' | 'delete';

const COLOURS = SYMBOL_COLOURS.map(({ value, label }) => ({
  value,
  label,
  leading: <View style={{ width: 28, height: 6, borderRadius: 3, backgroundColor: value }} />,
}));

interface Props {
  id: string;
  /** On the track's own page, what that page offers is left out. */
  onPage?: boolean;
  onDeleted?: () => void;
  onClose: () => void;
}

export function TrackMenu({ id, onPage = false, onDeleted, onClose }: Props) {
  const { tracks, notices } = useApp();
  const track = useStore(tracks, ({ byId }) => byId[id]);
  const { follow, makeArea } = useTrackActions();
  const [step, setStep] = useState<Step>('menu');
  if (!track) return null;
  const { name, visible, pointCount } = track;
  const turnTo = (next: Step) => ({ stay: true, onPress: () => setStep(next) });

  switch (step) {
    case 'export':
      return <ExportSheet subject={{ kind: 'track', trackId: id }} onClose={onClose} />;
    case 'rename':
      return (
        <PromptSheet
          title="Rename track"
          field={{ label: 'Name' }}
          initial={name}
          onConfirm={(typed) => tracks.rename(id, typed)}
          onClose={onClose}
        />
      );
    case 'colour':
      return (
        <ChoiceSheet
          label="Colour"
          options={COLOURS}
          value={colourOf(track)}
          onChange={(colour) => notices.attempt(() => tracks.update(id, { colour }))}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          danger
          title={`Delete ${name}?`}
          message={`The track and its ${formatCount(pointCount, 'point')} are removed. This cannot be undone.`}
          confirmLabel="Delete track"
          onConfirm={() => tracks.remove(id).then(onDeleted)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={name}
          onClose={onClose}
          items={[
            !onPage && {
              icon: 'information-outline',
              title: 'Details',
              onPress: () => router.push(`/track/${id}`),
            },
            !onPage && {
              icon: 'navigation-variant-outline',
              title: 'Follow',
              onPress: () => follow(track),
            },
            !onPage && { icon: 'export-variant', title: 'Export', ...turnTo('export') },
            { icon: 'pencil-outline', title: 'Rename', ...turnTo('rename') },
            onPage && { icon: 'palette-outline', title: 'Colour', ...turnTo('colour') },
            {
              icon: visible ? 'eye-off-outline' : 'eye-outline',
              title: visible ? 'Hide from maps' : 'Draw on maps',
              onPress: () => notices.attempt(() => tracks.update(id, { visible: !visible })),
            },
            onPage && {
              icon: 'vector-polygon',
              title: 'Make an area',
              detail: 'From a boundary that you walked',
              onPress: () => makeArea(track),
            },
            { icon: 'trash-can-outline', title: 'Delete', tone: 'danger', ...turnTo('delete') },
          ]}
        />
      );
  }
}
