import { OPEN_WITH_CHANNEL, phone } from '../browser/phone';
import { Choice, Group, Line } from './controls';

async function openPracticeSheet(extension: string, name: string): Promise<void> {
  const blob = await (await fetch(`/practice.${extension}`)).blob();
  const channel = new BroadcastChannel(OPEN_WITH_CHANNEL);
  channel.postMessage(new File([blob], `${name}.${extension}`));
  channel.close();
}

export function PhonePanel() {
  return (
    <Group title="Phone">
      <Line label="Practice sheet">
        <button onClick={() => openPracticeSheet('tif', 'Practice sheet')}>Import GeoTIFF</button>
        <button onClick={() => openPracticeSheet('pdf', 'Practice sheet (PDF)')}>Import PDF</button>
      </Line>
      <Choice knobs={phone} name="network" label="Network" options={['wifi', 'mobile', 'off']} />
      <Choice knobs={phone} name="storage" label="Storage" options={['roomy', 'full']} />
      <Line label="App">
        <button onClick={() => frames[0]?.location.replace('/')}>Kill and relaunch</button>
      </Line>
    </Group>
  );
}
