import { Choice, Group } from '../panel/controls';
import { account } from '.';

export function ServicesPanel() {
  return (
    <Group title="Account">
      <Choice
        knobs={account}
        name="plan"
        label="Plan"
        options={['account', 'free', 'plus', 'pro']}
      />
    </Group>
  );
}
