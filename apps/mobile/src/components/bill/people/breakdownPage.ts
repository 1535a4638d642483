import type { AmountLine, Breakdown } from '@receipt-splitting/client/table';
import type { Words } from '@receipt-splitting/words';
import escape from 'escape-html';

const STYLE = `body{font:13px/1.4 system-ui,sans-serif;max-width:36em;margin:2em auto}
h1{font-size:1.6em;margin:0}table{width:100%;border-collapse:collapse}tbody{border-top:1px solid}
td{padding:.25em 0}td+td{text-align:right;white-space:nowrap;padding-left:1em}small{opacity:.7}
.total{font-weight:bold;font-size:1.15em}`;

function section(lines: Omit<AmountLine, 'key'>[], className = ''): string {
  const rows = lines.map(
    ({ label, detail, amount }) =>
      `<tr><td>${escape(label)} <small>${escape(detail ?? '')}</small><td>${escape(amount)}`,
  );
  return rows.length > 0 ? `<tbody class="${className}">${rows.join('')}</tbody>` : '';
}

/** A breakdown as a page to print: a record for expenses. */
export function breakdownPage(title: string, breakdown: Breakdown, words: Words): string {
  const { person, date, items, charges, total, settling, caveat } = breakdown;
  const totalLine = { label: words.say('breakdown.total'), detail: null, amount: total };
  return `<!doctype html><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style>
<h1><bdi>${escape(title)}</bdi></h1><p>${escape(date)} · ${escape(person.name)}</p>
<table>${section(items)}${section(charges)}${section([totalLine], 'total')}${section(settling)}</table>
<p>${escape(caveat ?? '')}</p>`;
}
