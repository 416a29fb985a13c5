import { StyleSheet, View } from 'react-native';

import { formatPrice, PLAN_PRODUCTS } from '@core/account/products';
import { type Plan, PLANS, planSchema } from '@core/plans';
import { useApp } from '@features/shell/appContext';
import { Badge } from '@ui/Badge';
import { Icon } from '@ui/Icon';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space } from '@ui/tokens';
import { Touch } from '@ui/Touch';

const PITCHES: Record<Plan, string> = {
  free: `${PLANS.free.mapImports} maps of your own`,
  plus: `${PLANS.plus.mapImports} maps, and geofences`,
  pro: 'No limits, and survey tools',
};

interface Props {
  current: Plan;
  chosen: Plan;
  /** False for a plan that the declared use rules out. */
  allows: (plan: Plan) => boolean;
  onChoose: (plan: Plan) => void;
}

export function PlanCards({ current, chosen, allows, onChoose }: Props) {
  const { languageTag } = useApp().platform.device.locale();
  const { accent, hairline, surface } = useColours();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.cards}>
      {planSchema.options.map((plan) => {
        const on = plan === chosen;
        return (
          <Touch
            key={plan}
            role="radio"
            aria-checked={on}
            disabled={!allows(plan)}
            onPress={() => onChoose(plan)}
            style={[
              styles.card,
              { backgroundColor: surface, borderColor: on ? accent : hairline },
              on && { boxShadow: `0 0 0 1px ${accent} inset` },
            ]}
          >
            <Icon
              name={on ? 'radiobox-marked' : 'radiobox-blank'}
              tone={on ? 'accent' : 'outline'}
            />
            <View style={styles.words}>
              <Row style={styles.name}>
                <Text kind="heading">{PLANS[plan].name}</Text>
                {plan === current && <Badge label="Your plan" />}
              </Row>
              <Text kind="small" tone="muted">
                {allows(plan) ? PITCHES[plan] : 'For personal use only'}
              </Text>
            </View>
            {plan !== 'free' && (
              <View style={styles.price}>
                <Text kind="strong">{formatPrice(PLAN_PRODUCTS[plan], languageTag)}</Text>
                <Text kind="small" tone="muted">
                  a year
                </Text>
              </View>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  name: { flexWrap: 'wrap' },
  price: { alignItems: 'flex-end' },
});
