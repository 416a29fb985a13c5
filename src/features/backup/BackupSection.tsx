import { router } from 'expo-router';

import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { ToggleRow } from '@ui/ToggleRow';

import { BackupStatus } from './BackupStatus';
import { useStanding } from './useStanding';

export function BackupSection() {
  const { backup, notices } = useApp();
  const standing = useStanding();
  const choose = (choice: Parameters<typeof backup.choose>[0]) =>
    notices.attempt(() => backup.choose(choice));
  return (
    <Section title="Backup">
      {standing ? (
        <ToggleRow
          label="Back up my work"
          detail="Layers, placemarks, photos and tracks"
          value={standing.enabled === true}
          onChange={(enabled) => choose({ enabled })}
        />
      ) : (
        <ListRow
          title="Back up my work"
          detail="Keep a copy in your account, in case this phone is lost"
          onPress={() => router.push('/sign-in')}
        />
      )}
      {standing?.enabled && (
        <>
          <ToggleRow
            label="Wi-Fi only"
            value={standing.wifiOnly}
            onChange={(wifiOnly) => choose({ wifiOnly })}
          />
          <BackupStatus userId={standing.user.id} wifiOnly={standing.wifiOnly} />
        </>
      )}
    </Section>
  );
}
