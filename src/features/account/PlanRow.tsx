import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { describeTerm } from '@core/account/wording';
import { PLANS } from '@core/plans';
import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';

export function PlanRow() {
  const { session, entitlement } = useApp();
  const [now] = useState(Date.now);
  const plan = useStore(entitlement, (state) => state.plan);
  const term = useStore(session, ({ profile }) =>
    profile?.terms.find((each) => each.plan === plan),
  );
  return (
    <ListRow
      title={`${PLANS[plan].name} plan`}
      detail={term ? describeTerm(term, now) : 'Compare Free, Plus and Pro'}
      onPress={() => router.push('/plans')}
    />
  );
}
