import { useStore } from 'zustand';

import { qualityName } from '@core/position/fix';

import { Choice, Group, Line, Slider } from '../panel/controls';
import { gps, notifications, receiver } from './knobs';
import { PlaceControls } from './PlaceControls';

const ANSWERS = ['granted' as const, 'unasked' as const, 'denied' as const];
const ON_OFF = [true, false];

function Qualities() {
  const chosen = useStore(receiver, ({ quality }) => quality);
  return (
    <Line label="Fix">
      {[4, 5, 2, 1, 6, 0].map((quality) => (
        <button
          key={quality}
          aria-pressed={quality === chosen}
          onClick={() => receiver.setState({ quality })}
        >
          {qualityName(quality)}
        </button>
      ))}
    </Line>
  );
}

function Notifications() {
  const { ongoing, shown } = useStore(notifications);
  return (
    <Group title="Notifications">
      <Line label="Lasting">{ongoing ?? 'None'}</Line>
      {shown.map(({ title, body }, index) => (
        <Line key={index} label={`Alert ${index + 1}`}>
          <b>{title}</b> {body}
        </Line>
      ))}
      {shown.length > 0 && (
        <Line label="Alerts">
          <button onClick={() => notifications.setState({ shown: [] })}>Clear</button>
        </Line>
      )}
    </Group>
  );
}

export function PositioningPanel() {
  return (
    <>
      <Group title="Position">
        <PlaceControls />
        <Slider knobs={gps} name="headingDeg" label="Heading" unit="°" max={359} />
        <Slider knobs={gps} name="speedMps" label="Speed" unit=" m/s" max={30} step={0.2} />
        <Slider knobs={gps} name="accuracyM" label="Accuracy" unit=" m" min={1} max={200} />
        <Slider knobs={gps} name="noiseM" label="Noise" unit=" m" max={10} step={0.5} />
        <Choice knobs={gps} name="signal" label="Signal" options={ON_OFF} />
        <Choice
          knobs={gps}
          name="compass"
          label="Compass"
          options={['good', 'uncalibrated', 'none']}
        />
      </Group>
      <Notifications />
      <Group title="Test receiver">
        <Choice
          knobs={receiver}
          name="power"
          label="Receiver"
          options={['streaming', 'silent', 'off']}
        />
        <Qualities />
        <Choice knobs={receiver} name="gst" label="GST accuracy" options={ON_OFF} />
      </Group>
      <Group title="Location settings">
        <Choice knobs={gps} name="switchedOn" label="Location" options={ON_OFF} />
        <Choice knobs={gps} name="access" label="While in use" options={ANSWERS} />
        <Choice knobs={gps} name="background" label="All the time" options={ANSWERS} />
        <Choice knobs={gps} name="approximate" label="Approximate" options={ON_OFF} />
        <Choice knobs={notifications} name="access" label="Notifications" options={ANSWERS} />
        <Choice
          knobs={receiver}
          name="bluetooth"
          label="Bluetooth"
          options={['on', 'off', 'denied']}
        />
      </Group>
    </>
  );
}
