import '@expo/metro-runtime';

import { mountApp } from '@features/shell/mountApp';
import { createNativePlatform } from '@platform/native';
import { launchApp } from '@state/app';

mountApp(launchApp(createNativePlatform()));
