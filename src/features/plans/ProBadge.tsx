import { PLANS } from '@core/plans';
import { Badge } from '@ui/Badge';

export const ProBadge = () => <Badge icon="lock-outline" label={PLANS.pro.name} />;
