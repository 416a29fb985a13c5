import { useState } from 'react';
import { useStore } from 'zustand';

import { placingOf, pointAt, readingAt } from '@core/features/placing';
import { distanceM } from '@core/geo/sphere';
import type { Draft } from '@core/model/draft';
import type { Placing } from '@core/model/feature';
import { formatDistance } from '@core/units/distance';
import { AveragingCard } from '@features/gps/AveragingCard';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

import { CoordinateSheet } from './CoordinateSheet';

interface Props {
  draft: Draft;
  placing: Placing;
  onAveraging: (busy: boolean) => void;
}

export function DraftPosition({ draft: { isNew, doubt }, placing, onAveraging }: Props) {
  const { drafts, position, notices } = useApp();
  const units = useUnits();
  const [typing, setTyping] = useState(false);
  const reading = readingAt(placing);
  // Someone who panned the map earlier may take the crosshair for their own position.
  const away = useStore(position, ({ fix }) =>
    fix && isNew && !reading.source ? formatDistance(distanceM(fix.at, reading.at), units) : null,
  );
  return (
    <AveragingCard
      reading={reading}
      onAveraged={(mean) => drafts.place(placingOf(mean))}
      onBusy={onAveraging}
    >
      {doubt ? <Banner icon="crosshairs-question" text={doubt} /> : null}
      {away ? (
        <Text kind="smallStrong" tone="accent">
          {away} from where you stand
        </Text>
      ) : null}
      <Row gap="xs" style={{ flexWrap: 'wrap' }}>
        <Button
          grow
          kind="text"
          icon="crosshairs-gps"
          label="My position"
          onPress={() => notices.attempt(drafts.placeAtMe)}
        />
        <Button
          grow
          kind="text"
          icon="keyboard-outline"
          label="Type it"
          onPress={() => setTyping(true)}
        />
      </Row>
      {typing && (
        <CoordinateSheet
          onPlace={(at) => drafts.place(pointAt(at))}
          onClose={() => setTyping(false)}
        />
      )}
    </AveragingCard>
  );
}
