import { Choice, Group, Slider } from '../panel/controls';
import { gps } from '.';

export function PositioningPanel() {
  return (
    <Group title="Position">
      <Slider knobs={gps} name="headingDeg" label="Heading" unit="°" max={359} />
      <Slider knobs={gps} name="speedMps" label="Walk" unit=" m/s" max={30} step={0.2} />
      <Slider knobs={gps} name="accuracyM" label="Accuracy" unit=" m" min={1} max={200} />
      <Choice knobs={gps} name="signal" label="Signal" options={[true, false]} />
      <Choice
        knobs={gps}
        name="access"
        label="Permission"
        options={['granted', 'unasked', 'denied']}
      />
    </Group>
  );
}
