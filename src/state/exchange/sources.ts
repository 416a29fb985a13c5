import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import type { Maps } from '@state/maps';
import type { Navigation } from '@state/navigation';
import type { Tracking } from '@state/tracking';

/** The stores that imports and exports draw on. */
export type Sources = Base & Account & Maps & FieldData & Tracking & Navigation;
