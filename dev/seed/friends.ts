import type { SeedContext } from './seedContext';

/** `npm run dev` prints these as test logins. */
export const FRIEND_EMAILS: string[] = [];

export async function seedFriends(_context: SeedContext): Promise<void> {}
