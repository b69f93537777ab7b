import {
  formatMoney,
  type AdFigures,
  type AdReport,
  type AdStatement,
  type Language,
} from '@marketplace/contract';
import { html } from '../../../platform';
import type { AdCampaignRow } from '../tables';
import { REPORT_STYLE } from './pageStyle';
import { PAGE_WORDS } from './pageWords';

const FIGURES = ['views', 'clicks', 'clickRate', 'reach'] as const;
const PERCENT = { style: 'percent', minimumFractionDigits: 2 } as const;
/** A short period leaves room on the right, so that one day is a bar and not a wall. */
const FEWEST_BARS = 7;

function wordingIn(language: Language) {
  const numbers = new Intl.NumberFormat(language);
  const rates = new Intl.NumberFormat(language, PERCENT);
  const days = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  const daysOfYear = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  const months = new Intl.DateTimeFormat(language, { month: 'short', year: 'numeric', timeZone: 'UTC' });
  return {
    ...PAGE_WORDS[language],
    language,
    count: (value: number | null) => (value === null ? '–' : numbers.format(value)),
    figure(figures: AdFigures, name: (typeof FIGURES)[number]) {
      const value = figures[name];
      return value === null ? '–' : (name === 'clickRate' ? rates : numbers).format(value);
    },
    date: (day: string) => days.format(new Date(day)),
    dayOfYear: (day: string) => daysOfYear.format(new Date(day)),
    month: (month: string) => months.format(new Date(month)),
  };
}
type Words = ReturnType<typeof wordingIn>;

export interface ShopReport {
  /** The link's own path. */
  base: string;
  ads: AdCampaignRow[];
  report: AdReport;
  /** Newest first. */
  months: string[];
  /** Only for one month. */
  statement?: AdStatement;
}

function periods({ base, months, statement }: ShopReport, words: Words) {
  const choice = (month: string | undefined) =>
    html`<a
      href="${base}${month ? `/${month}` : ''}?language=${words.language}"
      aria-current="${month === statement?.month ? 'page' : 'false'}"
      >${month ? words.month(month) : words.allTime}</a
    >`;
  return html`<nav class="periods" aria-label="${words.period}">${[undefined, ...months].map(choice)}</nav>`;
}

function chart({ days, from, to }: AdReport, words: Words) {
  const best = days.reduce((one, other) => (other.views >= one.views ? other : one));
  if (best.views === 0) return html`<p class="aside">${words.noViews}</p>`;
  const slot = Math.max(1, FEWEST_BARS / days.length);
  const bars = days.map(({ views }, index) =>
    views > 0 ? `M${(index + 0.5) * slot - 0.36} ${best.views}v${-views}h.72v${views}z` : '',
  );
  const summary = `${words.bestDay}: ${words.date(best.day)} (${words.count(best.views)})`;
  return html`<figure>
    <figcaption class="aside">${summary}</figcaption>
    <svg
      class="chart"
      role="img"
      aria-label="${words.chart}"
      viewBox="${`0 0 ${days.length * slot} ${best.views}`}"
      preserveAspectRatio="none"
    >
      <path d="${bars.join('')}" />
    </svg>
    <p class="ends aside">
      <span>${words.date(from)}</span><span>${from === to ? '' : words.date(to)}</span>
    </p>
  </figure>`;
}

function datesOf({ startsAt, publishedAt, createdAt, endsAt, timeZone }: AdCampaignRow, words: Words) {
  const dates = new Intl.DateTimeFormat(words.language, { dateStyle: 'medium', timeZone });
  const start = startsAt ?? publishedAt ?? createdAt;
  // An end at midnight belongs to the day before.
  return endsAt ? dates.formatRange(start, endsAt.getTime() - 1) : `${words.from} ${dates.format(start)}`;
}

function banners({ base, ads, report, statement }: ShopReport, words: Words) {
  const inPeriod = ads.filter((ad) => statement?.lines.some(({ id }) => id === ad.id) ?? true);
  return inPeriod.reverse().flatMap((ad) =>
    report.versions
      .filter(({ adId }) => adId === ad.id)
      .map(
        ({ id, altText, text, colour, current, views, clicks }) =>
          html`<figure>
            <div class="banner">
              <img
                src="${base}/pictures/${id}"
                alt="${altText}"
                ${colour ? html`class="logo" style="border-color: ${colour}"` : ''}
              />
              <p dir="auto">${text}</p>
            </div>
            <figcaption class="aside">
              <span>${current ? datesOf(ad, words) : words.replaced}</span>
              <span>${words.views}: ${words.count(views)} · ${words.clicks}: ${words.count(clicks)}</span>
              ${
                current && ad.totalCap
                  ? html`<span>${words.progress(words.count(ad.totalViews), words.count(ad.totalCap))}</span>`
                  : ''
              }
            </figcaption>
          </figure>`,
      ),
  );
}

function statementTable({ lines, totals, month }: AdStatement, words: Words) {
  const money = (charge: AdStatement['totals'][number] | null, part: 'price' | 'owed') =>
    charge ? formatMoney(charge[part], charge.currency, words.language) : '–';
  const row = (name: string, value: string) =>
    html`<tr>
      <th scope="row">${name}</th>
      <td>${value}</td>
    </tr>`;
  return html`<h2>${words.statement}: ${words.month(month)}</h2>
    <table>
      ${lines.map(
        ({ text, booked, delivered, charge }) =>
          html`<tbody>
            <tr>
              <th scope="rowgroup" colspan="2" dir="auto">${text}</th>
            </tr>
            ${[row(words.booked, words.count(booked)), row(words.price, money(charge, 'price')), row(words.delivered, words.count(delivered)), row(words.owed, money(charge, 'owed'))]}
          </tbody>`,
      )}
      <tfoot class="total">
        ${totals.map((total) => row(`${words.total} (${total.currency})`, money(total, 'owed')))}
      </tfoot>
    </table>
    <p class="aside">${words.owedNote}</p>`;
}

function dayTable({ days, totals, from, to }: AdReport, words: Words) {
  const cells = (figures: AdFigures) => FIGURES.map((name) => html`<td>${words.figure(figures, name)}</td>`);
  const nameOf = from.slice(0, 4) === to.slice(0, 4) ? words.dayOfYear : words.date;
  const headings = [words.day, words.views, words.clicks, words.clickRate, words.people];
  return html`<h2>${words.byDay}</h2>
    <section class="scrolls" aria-label="${words.byDay}" tabindex="0">
      <table>
        <thead>
          <tr>
            ${headings.map((name) => html`<th scope="col">${name}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${days
            .filter(({ views }) => views > 0)
            .map(
              (day) =>
                html`<tr>
                  <th scope="row">${nameOf(day.day)}</th>
                  ${cells(day)}
                </tr>`,
            )}
          <tr class="total">
            <th scope="row">${words.total}</th>
            ${cells(totals)}
          </tr>
        </tbody>
      </table>
    </section>`;
}

export function reportBody(shop: ShopReport, language: Language) {
  const words = wordingIn(language);
  const { report, statement } = shop;
  const { from, to, timeZones, totals } = report;
  const shown = banners(shop, words);
  return html`${REPORT_STYLE}
    <p class="lead aside">
      ${words.title} · ${words.date(from)}${from === to ? '' : ` – ${words.date(to)}`}. ${words.daysIn}
      ${timeZones.join(', ').replaceAll('_', ' ')}.
    </p>
    ${periods(shop, words)}
    <dl class="tiles">
      ${FIGURES.map(
        (name) =>
          html`<div>
            <dt>${words[name]}</dt>
            <dd>${words.figure(totals, name)}</dd>
          </div>`,
      )}
    </dl>
    ${totals.reach === null ? html`<p class="aside">${words.noReach}</p>` : ''}
    <h2>${words.chart}</h2>
    ${chart(report, words)} ${statement?.totals[0] ? statementTable(statement, words) : ''}
    ${
      shown[0]
        ? html`<h2>${words.banners}</h2>
            <div class="banners">${shown}</div>`
        : ''
    }
    ${totals.views > 0 ? dayTable(report, words) : ''}
    <h2>${words.method}</h2>
    <ul class="aside">
      ${words.rules.map((rule) => html`<li>${rule}</li>`)}
    </ul>`;
}
