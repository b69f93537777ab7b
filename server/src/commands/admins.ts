import { id } from '@marketplace/contract';
import { eq, type SQL } from 'drizzle-orm';
import { changeMember, lockMembers, searchMembers, users } from '../features/accounts';
import { logAdminAction, SetupError, type Context } from '../platform';
import { withDatabase } from '../server';

const MAX_LISTED = 50;

function printMembers(matching: (ctx: Context) => Promise<SQL | undefined>): Promise<void> {
  return withDatabase(process.env, async (ctx) => {
    const members = await ctx.db
      .select()
      .from(users)
      .where(await matching(ctx))
      .orderBy(users.createdAt)
      .limit(MAX_LISTED);
    for (const { id, displayName, city, role, createdAt } of members) {
      console.log(
        [id, displayName, city, role, `joined ${createdAt.toISOString()}`].filter(Boolean).join('  '),
      );
    }
    if (members.length === 0) console.log('Nobody found.');
  });
}

export const findMembers = (name: string) =>
  printMembers(async (ctx) => (await searchMembers(ctx, { q: name })).matches);

export const listAdmins = () => printMembers(() => Promise.resolve(eq(users.role, 'admin')));

async function setRole(ctx: Context, memberId: string, isAdmin: boolean) {
  const [member] = await lockMembers(ctx, [memberId]);
  if (!member || member.purgedAt) throw new SetupError(`No member has the id ${memberId}.`);
  await logAdminAction(ctx, null, isAdmin ? 'grantAdmin' : 'revokeAdmin', memberId);
  return changeMember(ctx, member, isAdmin ? { role: 'admin', admission: 'admitted' } : { role: 'member' });
}

/** Takes an id and not a name, since anyone can sign up under any name. */
export async function setAdmin(typedId: string, isAdmin: boolean): Promise<void> {
  const memberId = id.safeParse(typedId.trim()).data;
  if (!memberId) throw new SetupError(`"${typedId}" is not a member id. Look it up with: admin find <name>`);
  const member = await withDatabase(process.env, (outer) =>
    outer.transaction((ctx) => setRole(ctx, memberId, isAdmin)),
  );
  console.log(`${member.displayName || member.id} is ${isAdmin ? 'now' : 'no longer'} an admin.`);
}
