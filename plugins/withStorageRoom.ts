import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { STORAGE_CAP_MB } from '../src/platform/keyValue';

const KEY = 'AsyncStorage_db_size_in_MB';

const withStorageRoom: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: String(STORAGE_CAP_MB) }];
    return gradle;
  });

export default withStorageRoom;
