// How receipts differ from one currency's countries to another's.
import { minorUnits } from '../money/currencies';

export interface Customs {
  places: number;
  /** Tax is never inside the prices. */
  taxOnTop: boolean;
  /** Prices are usually printed without decimals. */
  wholePrices: boolean;
  /** A space parts thousands: "1 180,00". */
  spacedThousands: boolean;
  /** Totals may be rounded to this many minor units without a row that says so; 0 if never. */
  cashStep: number;
  /** Rates that stand in a column beside the prices, where they look like amounts. */
  vatRates: number[];
}

const TAX_ON_TOP = 'USD CAD';
const WHOLE_PRICES = 'IDR HUF COP TWD IRR LAK MMK KHR UZS TZS LBP IQD';
const SPACED_THOUSANDS = 'EUR SEK NOK CZK HUF PLN BGN RUB UAH BYN KZT UZS ZAR MAD DZD XOF XAF XPF';
const CASH_STEPS: [number, string][] = [
  [5, 'MYR CHF AUD CAD'],
  [10, 'NZD SGD ZAR'],
  [100, 'INR PKR LKR NPR BDT SEK NOK DKK CZK THB HKD TWD'],
  [500, 'HUF'],
  [10_000, 'IDR COP'],
];
const EURO_VAT_RATES = [4, 5, 6, 7, 9, 10, 12, 13, 19, 20, 21, 22, 23];

export function customsOf(currency: string): Customs {
  const places = minorUnits(currency);
  return {
    places,
    taxOnTop: TAX_ON_TOP.includes(currency),
    wholePrices: places === 0 || WHOLE_PRICES.includes(currency),
    spacedThousands: SPACED_THOUSANDS.includes(currency),
    cashStep: CASH_STEPS.find(([, currencies]) => currencies.includes(currency))?.[0] ?? 0,
    vatRates: currency === 'EUR' ? EURO_VAT_RATES : [],
  };
}
