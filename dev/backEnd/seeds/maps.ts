import type { Server } from '../../../functions/src/server';

export async function seedMaps(_server: Server): Promise<void> {}
