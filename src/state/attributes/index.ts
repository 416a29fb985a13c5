import type { Account } from '@state/account';
import type { FieldData } from '@state/fieldData';

import { createBulkEdits } from './bulkEdits';
import { createSchemas } from './schemas';

/** Pro's data management. Every change is one write, and gives the way to undo it. */
export const createAttributeTools = (stores: Account & FieldData) => ({
  schemas: createSchemas(stores),
  bulkEdits: createBulkEdits(stores),
});
