import { AboutSection } from '@features/about/AboutSection';
import { AccountSection } from '@features/account/AccountSection';
import { BackupSection } from '@features/backup/BackupSection';
import { ExportAllSection } from '@features/exchange/ExportAllSection';
import { GpsSection } from '@features/gps/GpsSection';
import { SupportSection } from '@features/support/SupportSection';
import { Screen } from '@ui/Screen';

import { PreferencesSection } from './PreferencesSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen() {
  return (
    <Screen kind="tab" title="Settings">
      <AccountSection />
      <PreferencesSection />
      <GpsSection />
      <BackupSection />
      <StorageSection />
      <ExportAllSection />
      <SupportSection />
      <AboutSection />
    </Screen>
  );
}
