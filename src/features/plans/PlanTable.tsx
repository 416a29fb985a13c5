import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPARISON } from '@core/account/comparison';
import { type Plan, PLANS, planSchema } from '@core/plans';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space } from '@ui/tokens';

const MARKS = {
  true: { label: 'Included', name: 'check', tone: 'good' },
  false: { label: 'Not included', name: 'minus', tone: 'outline' },
  endless: { label: 'Unlimited', name: 'infinity', tone: 'ink' },
} as const;

function Allowance({ plan, value }: { plan: Plan; value: number | boolean }) {
  const mark = value === Infinity ? MARKS.endless : MARKS[`${Boolean(value)}`];
  const counted = Number.isInteger(value) && value !== 0;
  return (
    <View accessible role="img" aria-label={`${PLANS[plan].name}: ${counted ? value : mark.label}`}>
      {counted ? <Text kind="strong">{value}</Text> : <Icon name={mark.name} tone={mark.tone} />}
    </View>
  );
}

export function PlanTable({ chosen }: { chosen: Plan }) {
  const { hairline, surface, tint } = useColours();
  const cells = (content: (plan: Plan) => ReactNode) =>
    planSchema.options.map((plan) => (
      <View key={plan} style={[styles.cell, plan === chosen && { backgroundColor: tint }]}>
        {content(plan)}
      </View>
    ));
  return (
    <View style={[styles.table, { borderColor: hairline, backgroundColor: surface }]}>
      <View style={styles.row}>
        <Text role="heading" kind="label" tone="muted" style={styles.label}>
          What you get
        </Text>
        {cells((plan) => (
          <Text kind="smallStrong">{PLANS[plan].name}</Text>
        ))}
      </View>
      {COMPARISON.map(({ label, on }) => (
        <View key={label} style={[styles.row, { borderTopWidth: 1, borderColor: hairline }]}>
          <Text kind="small" style={styles.label}>
            {label}
          </Text>
          {cells((plan) => (
            <Allowance plan={plan} value={on(plan)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  label: { flex: 1, paddingVertical: 10, paddingLeft: space.md, paddingRight: space.xs },
  cell: { width: '16%', alignItems: 'center', justifyContent: 'center' },
});
