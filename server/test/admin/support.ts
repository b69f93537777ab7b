export const photoStatus = async (member, { url }) => (await member.request(url)).status;

export const list = (member, title, more) =>
  member.call('createListing', {
    body: { title, type: 'product', category: 'home', price: 500, currency: 'EUR', ...more },
  });

export const report = (member, targetType, { id }, reason = 'Not right') =>
  member.call('createReport', { body: { targetType, targetId: id, reason } });

export const reportsOn = async (admin, { id }, state) =>
  (await admin.call('listOpenReports', { query: { state, limit: 100 } })).items.filter(
    ({ targetId }) => targetId === id,
  );

export const noticesOf = async (member) => (await member.call('listNotices')).items;

export async function purge(admin, member) {
  await admin.call('requestDeletionFor', { params: { id: member.id } });
  await admin.call('purgeMemberNow', { params: { id: member.id } });
}

export async function tablesHolding(server, pattern) {
  const holding = [];
  for (const { tablename } of await server.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await server.sql(
      `select 1 from "${tablename}" line where line::text ~* '${pattern}' limit 1`,
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

/** The JSON files of a member's archive, by name. */
export async function exportOf(server, member) {
  const parts = {};
  await server.ctx.announce('memberExported', {
    memberId: member.id,
    archive: { add: (name, data) => (parts[name] = data) },
  });
  return parts;
}
