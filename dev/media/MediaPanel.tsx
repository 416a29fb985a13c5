import { Choice, Group } from '../panel/controls';
import { media } from './knobs';

export function MediaPanel() {
  return (
    <Group title="Photos">
      <Choice knobs={media} name="camera" label="Camera" options={['granted', 'denied']} />
      <Choice knobs={media} name="gallery" label="Gallery" options={['granted', 'denied']} />
    </Group>
  );
}
