import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { hasProTools } from '@core/plans';
import { useStanding } from '@features/backup/useStanding';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';

/** The notice, at each launch, for professional use without Pro. */
export function AccountPrompts() {
  const { session, entitlement } = useApp();
  const professional = useStore(session, ({ useType }) => useType === 'professional');
  const unlicensed = useStore(entitlement, ({ plan }) => professional && !hasProTools(plan));
  const [due, setDue] = useState(unlicensed);
  // One sheet at a time: the question about backup goes first.
  const askingAboutBackup = useStanding()?.enabled === null;
  if (!due || !unlicensed || askingAboutBackup) return null;
  return (
    <ConfirmSheet
      title="Professional use needs Pro"
      message={
        'You told us that you use Backsight for work. Commercial, academic, government and other ' +
        'professional use needs the Pro plan, and its tools stay locked until you have it.'
      }
      confirmLabel="See plans"
      cancelLabel="Not now"
      onConfirm={() => router.push('/plans')}
      onClose={() => setDue(false)}
    />
  );
}
