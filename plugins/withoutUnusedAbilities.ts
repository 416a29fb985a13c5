import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** Libraries ask iOS for push and for background fetch. Our notifications are local, and nothing is fetched. */
const withoutUnusedAbilities: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(withoutPush, (plist) => {
    const modes = plist.modResults.UIBackgroundModes as string[];
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });
};

export default withoutUnusedAbilities;
