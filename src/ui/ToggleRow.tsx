import { ListRow } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

export function ToggleRow({ detail, ...toggle }: ToggleProps & { detail?: string }) {
  return <ListRow title={toggle.label} detail={detail} controls={<Toggle {...toggle} />} />;
}
