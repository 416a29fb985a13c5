import { View } from 'react-native';
import { useStore } from 'zustand';

import { qualityName } from '@core/position/fix';
import { formatNumber } from '@core/units/number';
import { UNKNOWN } from '@core/units/quantity';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import type { Receiver } from '@state/position/receiver';
import { Badge } from '@ui/Badge';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Figures } from '@ui/Figures';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

function describe({ link, epoch }: ReturnType<Receiver['getState']>): string {
  if (link !== 'connected') return link === 'off' ? 'Disconnected' : 'Connecting…';
  return epoch ? 'Connected' : 'Connected, but no NMEA is arriving';
}

const figure = (value: number | null | undefined, decimals: number) =>
  typeof value === 'number' ? formatNumber(value, decimals) : UNKNOWN.value;

export function ReceiverCard({ name }: { name: string }) {
  const { receiver, notices } = useApp();
  const state = useStore(receiver);
  const { guard } = useProTool('externalReceiver');
  const { link, epoch, problem } = state;
  const accuracyM = epoch?.fix?.accuracyM;

  return (
    <Card>
      <Row>
        <View style={{ flex: 1 }}>
          <Text kind="strong">{name}</Text>
          <Text kind="small" tone="muted">
            {describe(state)}
          </Text>
        </View>
        {epoch && <Badge icon="satellite-variant" label={qualityName(epoch.quality)} />}
      </Row>
      {problem && <Banner text={problem} />}
      {link === 'connected' && (
        <Figures
          figures={[
            { label: 'Satellites', value: figure(epoch?.satellites, 0) },
            { label: 'HDOP', value: figure(epoch?.hdop, 1) },
            {
              label: epoch?.fix?.accuracyEstimated ? 'Est. error' : 'Accuracy',
              value: figure(accuracyM, (accuracyM ?? 0) < 1 ? 2 : 1),
              unit: accuracyM ? 'm' : undefined,
            },
          ]}
        />
      )}
      <Row>
        {link === 'off' ? (
          <Button grow label="Connect" onPress={guard(() => notices.attempt(receiver.connect))} />
        ) : (
          <Button
            grow
            kind="dark"
            label="Disconnect"
            onPress={() => notices.attempt(receiver.disconnect)}
          />
        )}
        <Button
          grow
          kind="outline"
          label="Forget"
          onPress={() => notices.attempt(receiver.forget)}
        />
      </Row>
    </Card>
  );
}
