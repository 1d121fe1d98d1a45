import { parseDecimal, showNumber } from './numbers';
import { asCode, compareText } from './text';

// ISO 4217, with the codes withdrawn recently enough to be on a kept receipt.
const CURRENCIES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN
  BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
  GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW
  KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN
  NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK
  SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS
  VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/),
);
const THREE_DECIMALS = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

export const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'PLN', 'TRY'];

const placesOf = (currency) => (THREE_DECIMALS.includes(currency) ? 3 : 2);

export function parseCurrency(text) {
  const value = asCode(text);
  if (CURRENCIES.has(value)) return { value };
  if (/^[A-Z]{3}$/.test(value))
    return { error: `${value} isn't a known currency. Check its letters.` };
  return { error: 'Currency must be a three-letter code, such as EUR.' };
}

/** The value is a decimal string, such as '12.50', so that it is stored exactly. */
export function parseAmount(text, currency) {
  const places = placesOf(currency);
  const parsed = parseDecimal(text, { label: 'Amount', max: 999999999, places, example: '12.50' });
  return parsed.error ? parsed : { value: parsed.value.toFixed(places) };
}

export const isAmount = (amount, currency) =>
  CURRENCIES.has(currency) && new RegExp(`^\\d{1,9}\\.\\d{${placesOf(currency)}}$`).test(amount);

/** The receipts of these trips, summed exactly: [{ currency, amount }], by currency code. */
export function expensesOf(trips) {
  const minorUnits = new Map();
  for (const trip of trips) {
    for (const { amount, currency } of trip.attachments) {
      if (!amount) continue;
      minorUnits.set(currency, (minorUnits.get(currency) ?? 0n) + BigInt(amount.replace('.', '')));
    }
  }
  return [...minorUnits]
    .map(([currency, sum]) => {
      const places = placesOf(currency);
      const digits = String(sum).padStart(places + 1, '0');
      return { currency, amount: `${digits.slice(0, -places)}.${digits.slice(-places)}` };
    })
    .sort((a, b) => compareText(a.currency, b.currency));
}

/** How many receipts the totals leave out, because no amount was typed for them. */
export const unpricedReceiptsOf = (trips) =>
  trips.reduce(
    (sum, trip) => sum + trip.attachments.filter((f) => f.kind === 'receipt' && !f.amount).length,
    0,
  );

export const showMoney = ({ amount, currency }) => `${showNumber(amount)} ${currency}`;
