// What receipts call things. Labels are matched in lower case, as letters only: recognisers drop
// spaces and accents freely. The first kind that matches wins.

export type Kind =
  | 'item'
  | 'note'
  | 'subtotal'
  | 'total'
  | 'tax'
  | 'includedTax'
  | 'tip'
  | 'service'
  | 'discount'
  | 'payment';

const TOTAL = 't[oc]tal|tot[ao]?l|tota[it]?(?:$|due)|ttl$|^ttal';

export const VOCABULARY: [Kind, string[]][] = [
  [
    'note',
    [
      'yousaved',
      'savings',
      '^cha?nge?',
      'changedue',
      'ruckgeld',
      'zuruck',
      '^rendu',
      '^cambio',
      '^resto$',
      'お?釣',
      'kembali',
      '^each$',
      '^ea$',
      '^netto',
      'baseimp',
      '^h?t?tva$',
    ],
  ],
  [
    'subtotal',
    [
      '^s[uo]bt',
      `s[uo]u?[bos](?:${TOTAL}|tl|tot)`,
      `(?:net|item|items|food|bar|original|beverage|drinks?)(?:${TOTAL})`,
      `(?:${TOTAL})(?:items?|ht|before|food)`,
      '^sbt',
      '^sub$',
      '^amount$',
      'zwischensumme',
      '小計',
      '^taxable(?:amount|amt)$',
    ],
  ],
  [
    'includedTax',
    [
      '^enth',
      'incl.*(?:tax|vat|gst|iva|btw)',
      '(?:tax|vat|gst|iva)incl',
      '^dont',
      '^davon',
      '^dicui',
      '内.*税',
    ],
  ],
  ['total', [`(?:${TOTAL})(?:incl|with|w|after|ttc)`]],
  [
    'tax',
    [
      'tax(?!a[a-z]le|i)',
      '^.?ax$',
      '^sales',
      '^[a-z]{2}sales$',
      '^(?:gst|hst|pst|qst|cgst|sgst|tps|tvq|vat|iva|tva|btw|ust|ppn|pb|tx|txtl|stax)$',
      'mwst',
      'steuer',
      'pajak',
      '税',
    ],
  ],
  [
    'tip',
    [
      'gratu',
      'grat$',
      '^(?:add|added|auto|card|total|cc)?tips?(?:amount|added|total|included)?$',
      'trinkgeld',
      'pourboire',
      'propina',
      'mancia',
    ],
  ],
  [
    'service',
    [
      'serv(?:ice)?(?:charge|chg|chrg|fee)',
      '^service$',
      'svc(?:ch|fee)',
      's[uv]rcharge',
      'fee$',
      'mandate',
      'servizio',
      'servicio',
      'サービス',
    ],
  ],
  [
    'discount',
    [
      'discount',
      '^disc$',
      'coupon',
      'promo',
      'voucher',
      '^comps?$',
      '^void',
      'rabatt',
      'remise',
      'descuento',
      'sconto',
      'diskon',
      '割引',
      '値引',
    ],
  ],
  [
    'total',
    [
      TOTAL,
      '(?:a[mn](?:oun)?t|balance|bal|payment|^)due',
      '^balance$',
      'topay$',
      'pleasepay',
      'paythis',
      '^summe',
      'gesamt',
      'zuzahlen',
      'betrag',
      'apayer',
      'apagar',
      '^importe?$',
      'totaal',
      '合計',
      '会計',
    ],
  ],
  [
    'payment',
    [
      '^cash(?!ew)',
      'tender',
      '^paid',
      'amountpaid',
      '^payment',
      'visa',
      'mastercard',
      '^amex',
      '^discover',
      '^credit',
      '^debit',
      '^card$',
      '^bar$',
      '^ec',
      'gegeben',
      'especes',
      'efectivo',
      'contanti',
      'tarjeta',
      'tunai',
      '預',
      '現金',
    ],
  ],
];

/** Dishes whose names hold a word from above. */
export const DISHES = [
  'tenders',
  'tenderloin',
  '[a-z]{4}tender',
  'tender(?!ed|amount|cash)[a-z]{4}',
  'co[fl]fee',
  'toffee',
  '^ecl',
  'totally',
];

/** A table of tips that nobody has paid starts at one of these. */
export const SUGGESTIONS = [
  'gested',
  'suggest',
  'rec+om+end',
  'tipguide',
  'gratuityguide',
  'gratuityexample',
  'quickguide',
  'convenience$',
];

/** Where these are the currency, a tax row is always on top of the prices. */
export const TAX_ON_TOP = ['USD', 'CAD'];
