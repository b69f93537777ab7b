import { Readable } from 'node:stream';
import { and, eq, isNotNull } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import {
  orNotFound,
  photos,
  readPhoto,
  type Context,
  type ExportPart,
  type MemberArchive,
} from '../../platform';
import { blocks, invites, sessions, users } from './tables';

const README = `This archive holds your data. Each JSON file is one part of it, and photos/ holds your pictures, named by their ids.
Amounts are in the currency's smallest unit, such as cents. Times are in UTC.

Este archivo contiene tus datos. Cada fichero JSON es una parte, y photos/ contiene tus imágenes, con su id como nombre.
Los importes van en la unidad menor de la moneda, como los céntimos. Las horas van en UTC.
`;

/** Each feature adds its own part, in its `memberExported` listener. Photos are read only as they are sent. */
export async function exportMember(ctx: Context, memberId: string): Promise<Readable> {
  const zip = new ZipFile();
  const mtime = ctx.clock.now();
  const addText = (path: string, text: string) => zip.addBuffer(Buffer.from(text), path, { mtime });
  const archive: MemberArchive = {
    add: (name, data) => addText(`${name}.json`, JSON.stringify(data, null, 2)),
  };

  addText('README.txt', README);
  await ctx.announce('memberExported', { memberId, archive });
  const uploads = await ctx.db.select({ id: photos.id }).from(photos).where(eq(photos.ownerId, memberId));
  for (const { id } of uploads) {
    zip.addReadStreamLazy(`photos/${id}.webp`, { mtime, compress: false }, (deliver) => {
      readPhoto(ctx, id, 'full').then(
        (bytes) => deliver(null, Readable.from([bytes])),
        (error: unknown) => deliver(error, Readable.from([])),
      );
    });
  }
  zip.end();

  const output = new Readable().wrap(zip.outputStream);
  zip.on('error', (error: Error) => output.destroy(error));
  return output;
}

export const exportAccount: ExportPart = async (ctx, { memberId, archive }) => {
  const [member] = await ctx.db.select().from(users).where(eq(users.id, memberId));
  const { words, visible, introduced, refusedBy, suspendedBy, ...profile } = orNotFound(member);
  const { deviceName, createdAt, lastUsedAt } = sessions;
  archive.add('profile', profile);
  archive.add(
    'devices',
    await ctx.db
      .select({ deviceName, createdAt, lastUsedAt })
      .from(sessions)
      .where(eq(sessions.memberId, memberId)),
  );
  archive.add(
    'refusals-given',
    await ctx.db.select({ reason: users.refusalReason }).from(users).where(eq(users.refusedBy, memberId)),
  );
  archive.add(
    'suspensions-given',
    await ctx.db
      .select({ reason: users.suspensionReason })
      .from(users)
      .where(and(eq(users.suspendedBy, memberId), isNotNull(users.suspendedAt))),
  );
  archive.add('blocks', await ctx.db.select().from(blocks).where(eq(blocks.blockerId, memberId)));
  archive.add(
    'invites',
    await ctx.db
      .select({ label: invites.label, createdAt: invites.createdAt })
      .from(invites)
      .where(eq(invites.createdBy, memberId)),
  );
};
