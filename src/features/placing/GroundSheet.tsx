import { useState } from 'react';
import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { formatAccuracy } from '@core/units/distance';
import { CoordinateField } from '@features/coordinates/CoordinateField';
import { useApp } from '@features/shell/appContext';
import type { Match } from '@state/maps/placing';
import { Button } from '@ui/Button';
import { MenuSheet, type MenuItem } from '@ui/MenuSheet';
import { Sheet } from '@ui/Sheet';

import { OtherMapSheet } from './OtherMapSheet';
import { PlacemarkSheet } from './PlacemarkSheet';

/** Asks where on the ground a spot of the picture lies. */
export function GroundSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { placing, position, notices, platform } = useApp();
  const fix = useStore(position, (state) => (state.stale ? null : state.fix));
  const access = useStore(position, (state) => state.access);
  const [step, setStep] = useState<'menu' | 'typed' | 'placemark' | 'map'>('menu');
  const [typed, setTyped] = useState<LonLat | null>(null);
  const title = `Where is point ${match.index + 1}?`;
  const toMenu = () => setStep('menu');

  async function choose(at: LonLat | null, origin: string) {
    if (
      at &&
      (await notices.attempt(() => placing.setPoint(match.index, { spot: match.spot, at, origin })))
    )
      onClose();
  }

  function standing(): Pick<MenuItem, 'detail' | 'onPress'> {
    if (fix) {
      const detail = `Your position${fix.accuracyM ? `, ${formatAccuracy(fix.accuracyM)}` : ''}`;
      return { detail, onPress: () => choose(fix.at, detail) };
    }
    if (access === 'granted') {
      return {
        detail: 'Waiting for a position',
        onPress: () => notices.show('There is no position yet. Try under open sky.'),
      };
    }
    const allow =
      access === 'unasked' ? position.requestAccess : platform.device.openSystemSettings;
    return { detail: 'Tap to allow location', onPress: () => notices.attempt(allow) };
  }

  switch (step) {
    case 'placemark':
      return <PlacemarkSheet onChoose={choose} onClose={toMenu} />;
    case 'map':
      return <OtherMapSheet match={match} onChosen={onClose} onClose={toMenu} />;
    case 'typed': {
      const submit = () => choose(typed, 'Typed coordinate');
      return (
        <Sheet
          sticky
          title={title}
          onClose={onClose}
          footer={<Button large label="Use coordinate" disabled={!typed} onPress={submit} />}
        >
          <CoordinateField autoFocus label="Coordinate" onChange={setTyped} onSubmit={submit} />
        </Sheet>
      );
    }
    case 'menu':
      return (
        <MenuSheet
          title={title}
          onClose={onClose}
          items={[
            { icon: 'crosshairs-gps', title: 'Where I stand', stay: true, ...standing() },
            {
              icon: 'keyboard-outline',
              title: 'At a coordinate',
              stay: true,
              onPress: () => setStep('typed'),
            },
            {
              icon: 'map-marker-outline',
              title: 'At a placemark',
              stay: true,
              onPress: () => setStep('placemark'),
            },
            {
              icon: 'map-outline',
              title: 'On another map',
              stay: true,
              onPress: () => setStep('map'),
            },
          ]}
        />
      );
  }
}
