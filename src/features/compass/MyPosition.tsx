import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatAccuracy, formatHeight } from '@core/units/distance';
import { FormatSheet } from '@features/coordinates/FormatSheet';
import { useCopyCoordinate } from '@features/coordinates/useCopyCoordinate';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Card } from '@ui/Card';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { space, touch } from '@ui/tokens';
import { Touch } from '@ui/Touch';

export function MyPosition() {
  const { position, platform, notices } = useApp();
  const fix = useStore(position, (state) => state.fix);
  const stale = useStore(position, (state) => state.stale);
  const format = useFormatCoordinate();
  const copy = useCopyCoordinate();
  const units = useUnits();
  const [choosing, setChoosing] = useState(false);

  const facts = [
    stale ? 'Last known position' : 'My position',
    fix?.accuracyM != null && formatAccuracy(fix.accuracyM),
    fix?.heightM != null && `${formatHeight(fix.heightM, units)} high`,
  ];
  return (
    <Card style={styles.card}>
      <Touch onPress={() => setChoosing(!!fix)} style={styles.lines}>
        <Text kind="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Text kind="strong">{fix ? format(fix.at) : 'Not known yet'}</Text>
      </Touch>
      {fix && (
        <>
          <IconButton icon="content-copy" label="Copy coordinates" onPress={() => copy(fix.at)} />
          <IconButton
            icon="share-variant-outline"
            label="Share coordinates"
            onPress={() => notices.attempt(() => platform.device.shareText(format(fix.at)))}
          />
          {choosing && <FormatSheet at={fix.at} onClose={() => setChoosing(false)} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  lines: { flex: 1, minHeight: touch.least, justifyContent: 'center' },
});
