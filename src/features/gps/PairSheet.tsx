import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { messageOf } from '@core/errors';
import { useApp } from '@features/shell/appContext';
import { BLUETOOTH_PROBLEMS, type NearbyDevice } from '@platform/positioning';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';

function Scan({ onPaired, onRetry }: { onPaired: () => void; onRetry: () => void }) {
  const { receiver, notices, platform } = useApp();
  const [found, setFound] = useState<NearbyDevice[]>([]);
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    const scanning = receiver
      .scan((device) =>
        setFound((all) => (all.some(({ id }) => id === device.id) ? all : [...all, device])),
      )
      .catch((error: unknown) => setProblem(messageOf(error)));
    return () => void scanning.then((stop) => stop?.());
  }, [receiver]);

  if (problem) {
    return (
      <EmptyState icon="bluetooth-off" text={problem}>
        <Row style={{ flexWrap: 'wrap', justifyContent: 'center' }}>
          <Button kind="outline" label="Try again" onPress={onRetry} />
          {problem === BLUETOOTH_PROBLEMS.denied && (
            <Button
              label="Open settings"
              onPress={() => notices.attempt(platform.device.openSystemSettings)}
            />
          )}
        </Row>
      </EmptyState>
    );
  }
  return (
    <View>
      {found.map((device) => (
        <ListRow
          key={device.id}
          title={device.name}
          leading={<Icon name="bluetooth" />}
          onPress={() => notices.attempt(() => receiver.connect(device).then(onPaired))}
        />
      ))}
      <EmptyState
        icon="busy"
        text="Looking for receivers…"
        detail="Switch yours on, and set it to send NMEA over Bluetooth LE."
      />
    </View>
  );
}

export function PairSheet({ onClose }: { onClose: () => void }) {
  const [tries, setTries] = useState(0);
  return (
    <Sheet title="Pair a receiver" onClose={onClose}>
      <Scan key={tries} onPaired={onClose} onRetry={() => setTries(tries + 1)} />
    </Sheet>
  );
}
