import { sql } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { adDays } from '../tables';

export type FigureChange = typeof adDays.$inferInsert;

const FIGURES = ['served', 'views', 'clicks', 'hides', 'reports'];
const eachFigure = (write: (name: string) => string) => sql.raw(FIGURES.map(write).join(', '));

/** Adds to the days' figures in one statement. Rows are locked in key order, so writers cannot deadlock. */
export async function addFigures(ctx: Context, changes: FigureChange[]): Promise<void> {
  await ctx.db.execute(sql`
    insert into ${adDays} (ad_id, day, ${eachFigure((name) => name)})
    select "adId", day, ${eachFigure((name) => `coalesce(sum(${name}), 0)`)}
    from json_to_recordset(${JSON.stringify(changes)}::text::json)
      as change ("adId" uuid, day date, ${eachFigure((name) => `${name} integer`)})
    group by 1, 2 order by 1, 2
    on conflict (ad_id, day) do update set ${eachFigure((name) => `${name} = ad_days.${name} + excluded.${name}`)}`);
}
