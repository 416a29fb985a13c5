import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { rankOf } from '@core/account/entitlement';
import { PLAN_PRODUCTS, type Product } from '@core/account/products';
import type { UseType } from '@core/api/account';
import { hasProTools, type Plan, PLANS, PRO_TOOLS, type ProTool } from '@core/plans';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ChoiceSheet } from '@ui/ChoiceSheet';
import { goBack } from '@ui/goBack';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Segmented } from '@ui/Segmented';
import { Text } from '@ui/Text';

import { CheckoutSheet } from './CheckoutSheet';
import { PlanCards } from './PlanCards';
import { PlanTable } from './PlanTable';
import { RestoreButton } from './RestoreButton';

const QUESTION = 'How do you use Backsight?';
const NEEDS_PRO = 'Commercial, academic, government and other professional use needs Pro.';
const USES = [
  { value: 'personal', label: 'Personal', detail: 'Hiking, hobbies and your own land.' },
  { value: 'professional', label: 'Professional', detail: NEEDS_PRO },
] as const;

const allowedFor = (use: UseType | null) => (plan: Plan) =>
  use !== 'professional' || hasProTools(plan);

export function PlansScreen() {
  const { session, entitlement, notices } = useApp();
  const { tool } = useLocalSearchParams<{ tool?: ProTool }>();
  const current = useStore(entitlement, ({ plan }) => plan);
  const use = useStore(session, ({ useType }) => useType);
  const [picked, setPicked] = useState<Plan>(tool || current !== 'free' ? 'pro' : 'plus');
  const [asking, setAsking] = useState(false);
  const [buying, setBuying] = useState<Product | null>(null);

  const lockedTool = tool && !hasProTools(current) && PRO_TOOLS[tool];
  const chosenFor = (declared: UseType | null) => (allowedFor(declared)(picked) ? picked : 'pro');
  const chosen = chosenFor(use);
  const declare = (declared: UseType | null) =>
    notices.attempt(() => declared && session.declareUse(declared));

  function checkOut(declared: UseType | null) {
    const plan = chosenFor(declared);
    if (!declared) setAsking(true);
    else if (plan !== 'free') setBuying(PLAN_PRODUCTS[plan]);
  }

  const onward = (
    <Button large label={`Continue with ${PLANS[chosen].name}`} onPress={() => checkOut(use)} />
  );
  return (
    <Screen title="Plans" footer={rankOf(chosen) > rankOf(current) && onward}>
      {lockedTool ? <Banner icon="lock-outline" text={`${lockedTool}: only on Pro.`} /> : null}
      <Section spaced title={QUESTION}>
        <Segmented<UseType | null> label={QUESTION} options={USES} value={use} onChange={declare} />
        <Text kind="small" tone="muted">
          {NEEDS_PRO}
        </Text>
      </Section>
      <PlanCards current={current} chosen={chosen} allows={allowedFor(use)} onChoose={setPicked} />
      <PlanTable chosen={chosen} />
      <Text kind="small" tone="muted">
        To lower or cancel a plan, open Subscriptions in your phone’s app store. When a plan ends,
        nothing is deleted: every map still opens and all your data still exports.
      </Text>
      <RestoreButton />
      {asking && (
        <ChoiceSheet<UseType | null>
          label={QUESTION}
          options={USES}
          value={use}
          onChange={async (declared) => (await declare(declared)) && checkOut(declared)}
          onClose={() => setAsking(false)}
        />
      )}
      {buying && (
        <CheckoutSheet
          item={buying}
          onClose={() => setBuying(null)}
          onPaid={() => {
            notices.show(`You now have ${buying.title}.`);
            goBack();
          }}
        />
      )}
    </Screen>
  );
}
