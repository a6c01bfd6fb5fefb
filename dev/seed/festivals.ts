import type { SeedContext } from './seedContext';

export async function seedFestivals(_context: SeedContext): Promise<void> {}
