import { NEEDS_CONNECTION } from '@core/api/errors';
import { Banner } from '@ui/Banner';

import { useOnlineTiles } from './useOnlineTiles';

export function OnlineBanner() {
  const { obstacle, failure, tooFarOut, retry } = useOnlineTiles();
  if (obstacle) {
    const why =
      obstacle === NEEDS_CONNECTION
        ? 'Online maps are not kept on the phone.'
        : 'This app has no key for Google’s maps.';
    return <Banner floating tone="dark" icon="cloud-off-outline" text={`${obstacle}. ${why}`} />;
  }
  if (failure)
    return (
      <Banner floating tone="danger" text={failure} action={{ label: 'Retry', onPress: retry }} />
    );
  return (
    tooFarOut && (
      <Banner floating tone="dark" icon="magnify-plus-outline" text="Zoom in to see this map." />
    )
  );
}
