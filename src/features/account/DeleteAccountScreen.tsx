import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { subscriptionOf } from '@core/account/products';
import { ApiError } from '@core/api/errors';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Segmented } from '@ui/Segmented';
import { Text } from '@ui/Text';

import { ServerProblem } from './ServerProblem';
import { signInAndReturn, SignInFirst } from './SignInFirst';

const TITLE = 'Delete account';
const PHONE_DATA = 'Maps and data on this phone';
const CHOICES = [
  { value: false, label: 'Keep them' },
  { value: true, label: 'Erase them' },
];
const KEPT = 'The maps and data on this phone stay, and work without an account.';
const ERASED = 'Every map, placemark, photo and track on this phone is erased, whoever made it.';

export function DeleteAccountScreen() {
  const { session, membership, deleteAccount, notices } = useApp();
  const { user, profile } = useStore(session);
  const organisation = useStore(membership, (state) => state.organisation);
  const [erasePhone, setErasePhone] = useState(false);
  const [confirming, setConfirming] = useState(false);

  async function confirm(userId: string) {
    try {
      await deleteAccount(userId, { erasePhone });
      notices.show('Your account is deleted.');
      router.dismissTo('/');
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'staleSignIn')) throw error;
      notices.show(error.message);
      signInAndReturn();
    }
  }

  if (!user) {
    return (
      <Screen title={TITLE}>
        <SignInFirst text="Sign in to the account that you want to delete." />
      </Screen>
    );
  }
  const footer = (
    <>
      <ServerProblem />
      <Button large kind="danger" label={TITLE} onPress={() => setConfirming(true)} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Text>
        This deletes <Text kind="strong">{user.email}</Text> for good, and with it:
      </Text>
      <View>
        <ListRow title="Your backup" detail="Layers, photos and tracks on our servers" />
        <ListRow title="Your plan and purchases" />
        <ListRow title="Your messages to support" />
        {organisation?.role === 'member' && <ListRow title={`Your seat in ${organisation.name}`} />}
        {organisation?.role === 'admin' && (
          <ListRow title={organisation.name} detail="It closes, and its members lose their seats" />
        )}
      </View>
      {profile?.owned.some(subscriptionOf) && (
        <Banner text="This does not stop your subscription. Cancel it in your phone’s app store." />
      )}
      <Section spaced title={PHONE_DATA}>
        <Segmented
          label={PHONE_DATA}
          options={CHOICES}
          value={erasePhone}
          onChange={setErasePhone}
        />
        <Text kind="small" tone={erasePhone ? 'danger' : 'muted'}>
          {erasePhone ? ERASED : KEPT}
        </Text>
      </Section>
      {confirming && (
        <ConfirmSheet
          danger
          title={`Delete ${user.email}?`}
          message={`This cannot be undone. ${erasePhone ? ERASED : KEPT}`}
          confirmLabel="Delete for good"
          onConfirm={() => confirm(user.id)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
