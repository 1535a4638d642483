// What receipts call things, in lower case and without accents. `within` holds patterns for a
// label's letters run together, since recognisers drop spaces; `words` must stand alone.

export type Kind =
  | 'item'
  /** Never part of the sum: a count, points, a company's capital. */
  | 'note'
  | 'subtotal'
  /** The sum of some items, such as the food. */
  | 'part'
  | 'total'
  | 'tax'
  /** Tax that is inside the prices, or a row of the table that breaks it down. */
  | 'taxNote'
  | 'tip'
  | 'service'
  | 'discount'
  | 'rounding'
  | 'payment'
  | 'change';

export interface Terms {
  within?: string;
  words?: string;
}

/** A pattern for the word with any one letter misread or lost. */
const roughly = (word: string): string =>
  `(?:${[...word].map((_, at) => `${word.slice(0, at)}.?${word.slice(at + 1)}`).join('|')})`;

const TOTAL = '(?:t[aoc]tal|tolal|tot[ao]?l|tota[it]?(?:$|due)|ttl$|^ttal)';
const SUM = `(?:${TOTAL}|^amount|^amt|^sales|^valor)`;
const TAX = '(?:tax|vat|gst|sst|iva|btw|tva|mwst|ppn|pajak|moms)';
const COURSE = '(?:food|bar|bev|beverages?|drinks?|liquor|beer|wine|alcohol|makanan|minuman)';

/** The first kind that matches wins. */
export const VOCABULARY: [Kind, Terms][] = [
  [
    'change',
    {
      within: `^cha?nged?$ ^change(?:due|amt|amount|cash|rm|rp|back) ^(?:your|cash|total)change
        ^ch?.nge$ ruckgeld zuruck ^rendu ^cambio ^troco ^demasia wisselgeld お?釣 kembali
        找零 거스름 ^reszta ^baki$ ^cg$ ^chng$`,
    },
  ],
  [
    'note',
    {
      within: `yousave savings? ^each$ ^ea$ ^(?:unit(?:price)?|pre[cz]i?z?ounit.*|prixunit.*|einzelpreis|pvp|pu)$ total(?:per|par|por|pro) capitalsoc ^capsoc ${TAX}(?:invoice|id|no|reg|summary)
        ^(?:total|noof|numberof)?(?:qty|quantity)$ itemcount itemssold ^totalde(?:artigos|itens)
        points?(?:earned|bal|$) pontos poupa hemat$ (?:card|remaining|previous)bal 点数`,
    },
  ],
  [
    'rounding',
    {
      within: `^(?:total|net|amount|amt).*round(?:adj|ingadj|off) ^(?:bill|cash)?round(?:ed)?(?:off|adj|up|down|amt|$)
        ^(?:bill|cash|sen|less|add)?${roughly('rounding')} ^rnd ^adj(?:ust(?:ment)?)?$ pembulatan ^pembul dibulat pelarasan arredond
        redondeo arrondi arrotond ^rundung afrond avrund oresutj zaokr kerekit 端数`,
    },
  ],
  [
    'part',
    {
      within: `^${COURSE}(?:sub)?${TOTAL} ^(?:sub)?total${COURSE}$ ^(?:food|beverages?|liquor|nabev|alcohol)(?:sales)?$`,
    },
  ],
  [
    'subtotal',
    {
      within: `^s[uo]bt ${roughly('subtotal')} s[uo]u?[bos](?:${TOTAL}|tl|tot) ^sbt ^sub$ ^amount$
        (?:items?|original|gross)${TOTAL} ${TOTAL}(?:items?|ht|base|incid|iliq|bruto) ${SUM}(?:before|(?:sales|amount|amt)?excl?|siva$|semiva)
        ^items?$ ^taxable(?:amount|amt|total)?$ ^before ^(?:gross|net)(?:sales|amount|amt)$ ^netto ^base(?:$|trib|deincid) baseimp ^incidencia
        ^(?:valor)?i?liquido$ imponibile ^dpp$ ^dasarpeng ^hargajual ^jumlahkecil zwischensumme mezisoucet delsumma aratoplam 小[計计] 소계`,
    },
  ],
  [
    'total',
    {
      within: `${SUM}(?:sales|amount|amt|payable)?(?:incl(?!ude[sd])|with|w${TAX}|after|ttc|c(?:om)?iva|ivainc)`,
    },
  ],
  [
    'taxNote',
    {
      within: `^enth ^in[ck].*${TAX} incl.*${TAX} ${TAX}.*in[ck]l ^dont ^davon ^dicui ^varav ^herav
        termasuk ^h?t?tva$ 内.*税 対象 과세`,
    },
  ],
  [
    'tax',
    {
      within: `tax(?!a[a-z]le|i|ad?e?(?:serv|entr)) ^.?ax$ ^ta.$ ^sales$ ^[a-z]{2}sales$ mwst steuer pajak ^cukai imposto impuesto
        ^(?:total|add|govt?|sr)?[cshpq]?[gs]st(?:payable|amt|amount|sr|rm)?$ ^(?:total|valor|montante)(?:de|do)?(?:iva|vat)$
        ^iva(?!n) ^pb[il]?$ ^presto?$ 税 부가세 ндс ภาษี`,
      words:
        'gst sst hst pst qst cgst sgst tps tvq vat tva btw ust ppn tx txtl moms mva dph afa kdv igv itbis',
    },
  ],
  [
    'tip',
    {
      within: `gratu(?!it[oe]?$) ${roughly('gratuity')} grat$ ^(?:add|added|auto|card|total|cc)?tips?(?:amount|added|total|included)?$
        trinkgeld pourboire propina mancia gorjeta gratificac ^fooi$ ^dricks$`,
    },
  ],
  [
    'service',
    {
      within: `s(?:e?rv|vr)i?c?e?(?:charge|chr?g|fee|crg) ${roughly('servicecharge')} ^(?:total)?(?:service?|servis|serv|srv|sc|schg|scharge)$ ^cajperkhid
        svc(?:ch|fee) s[uv]rcharge mandate servizio servicio ^(?:taxade)?servico$ ^bedienung ^biaya(?:layan|serv) サービス料 服务费 服務費 봉사료
        (?:card|delivery|admin|kitchen|wellness|convenience|processing|cc)fee noncash
        ^delivery(?:charge|chg)?$ ^taxadeentrega ^ongkir ^ongkoskirim`,
      words: 'fee fees svc',
    },
  ],
  [
    'discount',
    {
      within: `${roughly('discount')} coupon promo voucher ^void ^(?:item|total|bill)disc rabat remise descuento desconto
        ^less$ ^desc$ comp$ sconto diskon diskaun potongan korting sleva kedvezm indirim скидка 割引 値引 折扣 优惠 할인`,
      words: 'disc dsc dscnt comp comps off',
    },
  ],
  [
    'payment',
    {
      within: `${TOTAL}(?:paid|tender|received|pago|entregue|cash) ^(?:amount|amt)(?:paid|tender|received)`,
    },
  ],
  [
    'total',
    {
      within: `${TOTAL} ^(?:grand|nett?)?${roughly('total')}(?:amount|amt|rm|rp|eur)?$ (?:a[mnh](?:oun)?t|balance|bal|payment|^)due
        ^balance$ topay$ payable pleasepay paythis ^(?:bill|nett?)(?:amount|amt)$ ^nett?$ ^summ[ea] gesamt zuzahlen betrag apayer apagar ^importe?$
        totaal tebetalen attbetala ^ialt celkem osszesen fizetendo ^suma ^razem dozaplaty yhteensa toplam ^jumlah tagihan harusdibayar
        tongcong итого всего συνολο 合[計计] 会計 [總总][計计] 应付 합계 총액 รวม`,
    },
  ],
  [
    'payment',
    {
      within: `^(?:rm|rp)?cash(?!ew|ier) ^tender(?:ed)?$ ^paid ^pay(?:ment|$) mastercard ^master$ americanexpress ^discover ^credit ^debit
        ^card$ giftcard ^deposit prepa(?:id|y) ^bar$ ^ec(?:karte|cash|$) ^karte gegeben anzahlung especes ^carteb efectivo entregado contant tarjeta
        numerario dinheiro multibanco ^cartao ^pago ^pagamento entregue ^(?:valor)?recebido ^ticketre diterima tunai ^(?:di)?bayar ^pembayaran kontant hotovost 預 [現现]金`,
      words: 'visa amex cash mb cb tpa flazz bca mandiri edc ovo gopay qris eftpos',
    },
  ],
];

/** Dishes whose names hold a word from above. */
export const DISHES: Terms = { within: 'co[fl]fee toffee totally ^cashew tenderloin' };

/** Rows that are dishes on one receipt, and sums of a course on another. */
export const COURSES: Terms = {
  within: `^${COURSE}$ ^(?:soft|hot)drinks?$ ^(?:spirits|draft|draught|desserts?|entrees?|appetizers?|kitchen|other)$`,
};

/** Extras, whose price may already be in their dish's. */
export const EXTRAS: Terms = { within: '^(?:add|extra|with|sub)', words: 'w' };

/** What the top of a receipt numbers: such a row's number is no price. */
export const HEADINGS: Terms = {
  within: `^(?:table|tbl|check|chk|order|ticket|receipt|invoice|bill|guests?|server|cashier|waiter|station|seat|date|time|tel|phone|fax|pax|covers?)(?:n[or]|number|id|$)
    ^(?:mesa|tisch|tafel|meja|kasir|hora|data|datum|fecha|nif|fatura|factura|rechnung|no)$ contrib ^telef テーブル 電話`,
  words:
    'table tbl chk cashier kasir tel date time mesa meja tisch pax invoice fatura factura hora',
};

/** The titles over the columns of items. */
export const COLUMN_TITLES: Terms = {
  within: 'descri[pc] ^qty qty$ omschrijving bezeichnung',
  words: 'qty qtd qt quant item items artigo price preco amount cant menge',
};

/** The titles over a table of tax rates. */
export const TAX_TABLES: Terms = {
  within: `${TAX}(?:${roughly('summary')}|summ|analysis|code) ^resumo.*iva incid netto.*brutto ${TAX}.*(?:base|sujeito|net) (?:base|liquido|net).*${TAX}`,
};

/** A table of tips that nobody has paid starts at one of these. */
export const SUGGESTIONS: Terms = {
  within:
    'gested sug+est sugerid rec+om+end (?:tip|gratuity|quick)(?:guide|example|calc) convenience$ addatip',
};

/** A discount where a total follows, and a way of paying where none does. */
export const VOUCHERS: Terms = { within: 'voucher' };

/** A row that cancels an item, and discounts that are given on single items. */
export const VOIDS: Terms = {
  within: '^void void(?:ed)?$ ^cancel storno ^anula annul ^batal 取消',
};
export const ITEM_OFFERS: Terms = { within: 'happyh itemdisc', words: 'comp comps comped hh bogo' };
