import '@expo/metro-runtime';

import { mountApp } from '@features/shell/mountApp';
import { launchApp } from '@state/app';

import { createBrowserPlatform } from './browser/platform';
import { mountPanel } from './panel/mountPanel';
import { PANEL_PATH } from './ports';

if (location.pathname === PANEL_PATH) mountPanel();
else void createBrowserPlatform().then((platform) => mountApp(launchApp(platform)));
