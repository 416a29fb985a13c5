import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatDay } from '@core/text/dates';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { goBack } from '@ui/goBack';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Thumb } from '@ui/Thumb';

import { PlanRow } from './PlanRow';
import { SignInFirst } from './SignInFirst';

const DATA_STAYS = 'Your maps and data stay on this phone.';
const PLAN_GOES =
  'It goes back to the Free plan, which locks your plan’s tools and switches off your geofences. ' +
  'Signing in again needs a connection.';

export function AccountScreen() {
  const { session } = useApp();
  const { user, profile } = useStore(session);
  const [leaving, setLeaving] = useState(false);
  const signOut = <Button large kind="outline" label="Sign out" onPress={() => setLeaving(true)} />;

  return (
    <Screen title="Account" footer={user && signOut}>
      {user ? (
        <View>
          <ListRow
            title={user.email}
            detail={profile ? `Since ${formatDay(profile.createdAt)}` : undefined}
            leading={
              <Thumb>
                <Icon name="account-outline" size={28} />
              </Thumb>
            }
          />
          <PlanRow />
          <ListRow
            title="Purchases"
            detail="Plans and maps that you have bought"
            onPress={() => router.push('/purchases')}
          />
          <ListRow
            title="Set a new password"
            onPress={() =>
              router.push({ pathname: '/sign-in', params: { way: 'reset', then: 'back' } })
            }
          />
          <ListRow
            title="Delete account"
            tone="danger"
            onPress={() => router.push('/delete-account')}
          />
        </View>
      ) : (
        <SignInFirst text="You are signed out." />
      )}
      {leaving && (
        <ConfirmSheet
          title="Sign out?"
          message={profile?.terms.length ? `${DATA_STAYS} ${PLAN_GOES}` : DATA_STAYS}
          confirmLabel="Sign out"
          onConfirm={() => session.signOut().then(goBack)}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
