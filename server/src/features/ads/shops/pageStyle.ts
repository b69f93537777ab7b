import { html, PAGE_COLORS } from '../../../platform';

const { canvas, card, secondary, link } = PAGE_COLORS;

export const REPORT_STYLE = html`<style>
  main {
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
    font-variant-numeric: tabular-nums;
  }
  main h2 {
    break-after: avoid;
  }
  .lead {
    margin: -0.5rem 0 1rem;
  }
  .aside {
    font-size: 0.875rem;
  }
  .periods {
    justify-content: start;
    gap: 0.5rem;
    margin-bottom: 1rem;
  }
  .periods a {
    padding: 0 1rem;
    border-radius: 22px;
    background: ${canvas};
    font-size: 0.875rem;
  }
  .periods [aria-current='page'] {
    background: ${link};
    color: ${card};
  }
  .tiles {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(7rem, 40%), 1fr));
    gap: 0.5rem;
    margin: 0;
  }
  .tiles div {
    display: grid;
    align-content: space-between;
    padding: 0.75rem;
    border-radius: 12px;
    background: ${canvas};
  }
  .tiles dt {
    color: ${secondary};
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 1.3;
  }
  .tiles dd {
    margin: 0;
    font-size: 1.5rem;
    font-weight: 800;
  }
  figure {
    margin: 0;
    break-inside: avoid;
  }
  .chart {
    display: block;
    width: 100%;
    height: 9rem;
    margin-top: 0.5rem;
    border-bottom: 1px solid ${secondary};
    fill: ${link};
  }
  .ends {
    display: flex;
    justify-content: space-between;
    margin: 0.25rem 0 0;
  }
  .banners {
    display: grid;
    gap: 1.25rem;
  }
  .banner {
    overflow: hidden;
    margin-bottom: 0.5rem;
    border-radius: 16px;
    background: ${canvas};
  }
  .banner img {
    display: block;
    width: 100%;
    aspect-ratio: 3;
    object-fit: cover;
  }
  .banner p {
    margin: 0;
    padding: 0.625rem 1rem;
    font-weight: 700;
    line-height: 1.3;
  }
  .banner .logo {
    object-fit: contain;
    box-sizing: border-box;
    border: 0.75rem solid;
    background: ${card};
  }
  figcaption span {
    display: block;
  }
  .scrolls {
    overflow-x: auto;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 0.8125rem;
    line-height: 1.35;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.5rem 0 0.5rem 0.5rem;
    border-bottom: 1px solid #d9dde5;
    text-align: right;
    overflow-wrap: normal;
  }
  tr > :first-child {
    padding-left: 0;
    text-align: left;
  }
  th[scope='rowgroup'] {
    padding-bottom: 0;
    border: 0;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  thead th {
    color: ${secondary};
  }
  tbody th {
    font-weight: 400;
  }
  .total th,
  .total td {
    font-weight: 700;
  }
  @media (max-width: 24rem) {
    table {
      font-size: 0.75rem;
    }
  }
  @media print, (min-width: 36rem) {
    .tiles {
      grid-template-columns: repeat(4, 1fr);
    }
    .banners {
      grid-template-columns: repeat(2, 1fr);
    }
  }
</style>`;
