import type { Server } from '../../../functions/src/server';

export async function seedCloud(_server: Server): Promise<void> {}
