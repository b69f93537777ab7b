import { sql } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { adDays, adVersionDays, adVersions } from '../tables';

/** Views and clicks name the version that had them. */
export type FigureChange = typeof adDays.$inferInsert & { versionId?: string };

const FIGURES = ['served', 'views', 'clicks', 'hides', 'reports'];
const eachFigure = (write: (name: string) => string) => sql.raw(FIGURES.map(write).join(', '));

/** Adds to the days' figures in one statement. Rows are locked in key order, so writers cannot deadlock. */
export async function addFigures(ctx: Context, changes: FigureChange[]): Promise<void> {
  await ctx.db.execute(sql`
    with change as (
      select * from json_to_recordset(${JSON.stringify(changes)}::text::json)
        as change ("adId" uuid, "versionId" uuid, day date, ${eachFigure((name) => `${name} integer`)})
    ), by_version as (
      insert into ${adVersionDays} (version_id, day, views, clicks)
      select "versionId", day, coalesce(sum(views), 0), coalesce(sum(clicks), 0)
      from change join ${adVersions} on ${adVersions.id} = "versionId"
      group by 1, 2 order by 1, 2
      on conflict (version_id, day) do update
        set views = ad_version_days.views + excluded.views, clicks = ad_version_days.clicks + excluded.clicks
    )
    insert into ${adDays} (ad_id, day, ${eachFigure((name) => name)})
    select "adId", day, ${eachFigure((name) => `coalesce(sum(${name}), 0)`)}
    from change
    group by 1, 2 order by 1, 2
    on conflict (ad_id, day) do update set ${eachFigure((name) => `${name} = ad_days.${name} + excluded.${name}`)}`);
}
