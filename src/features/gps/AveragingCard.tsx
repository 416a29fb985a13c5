import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AVERAGE_OF } from '@core/position/average';
import type { Reading } from '@core/position/fix';
import { formatAccuracy } from '@core/units/distance';
import { formatCount } from '@core/units/number';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import type { AveragingRun } from '@state/position/averaging';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { ProgressBar } from '@ui/ProgressBar';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

import { FixCountSheet } from './FixCountSheet';
import { describeReading, fixStatus } from './labels';
import { Scatter } from './Scatter';

function Place({ at, detail }: Pick<Reading, 'at'> & { detail: (string | false)[] }) {
  const format = useFormatCoordinate();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text kind="strong">{format(at)}</Text>
      <Text kind="small" tone="muted">
        {detail.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function Running({ run: { target, average, paused }, from }: { run: AveragingRun; from: Reading }) {
  const { averaging, position } = useApp();
  const status = useStore(position, fixStatus);
  const count = average?.reading.averagedFixes ?? 0;
  const leftOut = (average?.scatter.length ?? 0) - count;
  return (
    <>
      <Row>
        <Place
          at={(average?.reading ?? from).at}
          detail={[`Averaging ${count} of ${target} fixes`]}
        />
        <Button
          kind="outline"
          label={count < AVERAGE_OF.least ? 'Cancel' : 'Stop'}
          onPress={averaging.stop}
        />
      </Row>
      <ProgressBar label="Averaging" fraction={count / target} />
      <Row gap="md">
        <Scatter average={average} />
        <View style={{ flex: 1 }}>
          <Text kind="strong">
            {average && count > 1
              ? `Spread ${formatAccuracy(average.reading.accuracyM)}`
              : 'Collecting…'}
          </Text>
          <Text kind="small">{status}</Text>
          <Text kind="small" tone="muted">
            Hold still over the point.
            {leftOut > 0 && ` ${formatCount(leftOut, 'poor fix', 'poor fixes')} left out.`}
          </Text>
        </View>
      </Row>
      {paused && <Banner icon="pause-circle-outline" text={paused} />}
    </>
  );
}

interface Props {
  reading: Reading;
  onAveraged: (reading: Reading) => void;
  onBusy?: (busy: boolean) => void;
  /** Further actions, shown at the foot except while averaging. */
  children?: ReactNode;
}

/** A point's position, how well it is known, and the means to know it better. */
export function AveragingCard({ reading, onAveraged, onBusy, children }: Props) {
  const { averaging, gpsSettings, notices } = useApp();
  const run = useStore(averaging, (state) => state.run);
  const target = useStore(gpsSettings, (state) => state.averageOf);
  const { locked, guard } = useProTool('averaging');
  const units = useUnits();
  const [statedM, setStatedM] = useState<number | null>(null);
  const [choosing, setChoosing] = useState(false);
  useEffect(() => averaging.cancel, [averaging]);

  async function average(): Promise<void> {
    onBusy?.(true);
    const result = await averaging.start(target).finally(() => onBusy?.(false));
    if (!result) return;
    setStatedM(result.statedAccuracyM);
    onAveraged(result.reading);
  }

  if (run) {
    return (
      <Card>
        <Running run={run} from={reading} />
      </Card>
    );
  }
  const stated =
    reading.averagedFixes !== null &&
    statedM !== null &&
    `Receiver’s own ${formatAccuracy(statedM)}`;
  return (
    <Card>
      <Place at={reading.at} detail={[describeReading(reading, units) || 'Not from GPS', stated]} />
      <Row>
        <Button
          grow
          kind="outline"
          icon="target"
          label="Average position"
          onPress={guard(() => notices.attempt(average))}
        />
        {locked ? (
          <ProBadge />
        ) : (
          <Button kind="text" label={`${target} fixes`} onPress={() => setChoosing(true)} />
        )}
      </Row>
      {children}
      {choosing && <FixCountSheet onClose={() => setChoosing(false)} />}
    </Card>
  );
}
