import { currencyCode } from './currencies';
import { fold } from './text';

const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD';
const PESOS = 'MXN ARS COP CLP UYU DOP CUP';

/** Signs and words, and the currencies that they can mean, the likeliest first. */
const MEANINGS = {
  $: `${DOLLARS} ${PESOS} BRL NIO CVE MOP TOP WST`,
  'dollar dollars bucks dólar dólares dls dlls': DOLLARS,
  'peso pesos': `${PESOS} PHP`,
  'US$ U$S U$D $US': 'USD',
  C$: 'CAD NIO',
  'CA$ CAN$': 'CAD',
  'A$ AU$': 'AUD',
  NZ$: 'NZD',
  S$: 'SGD',
  HK$: 'HKD',
  NT$: 'TWD',
  EC$: 'XCD',
  J$: 'JMD',
  TT$: 'TTD',
  N$: 'NAD',
  'MX$ MEX$': 'MXN',
  AR$: 'ARS',
  COL$: 'COP',
  RD$: 'DOP',
  $U: 'UYU',
  'R$ real reais reales': 'BRL',
  '€ euro euros': 'EUR',
  '£ ₤ pound pounds quid libra libras': 'GBP EGP LBP SYP SDG SSP FKP GIP SHP',
  'E£ LE ج.م جنيه': 'EGP',
  '¥': 'JPY CNY',
  'JP¥ 円 yen yenes': 'JPY',
  'CN¥ RMB yuan yuanes': 'CNY',
  元: 'CNY TWD HKD MOP',
  '₩ 원 won': 'KRW KPW',
  '₹': 'INR',
  'Rs rupee rupees rupias': 'INR PKR LKR NPR MUR SCR',
  'kr kronor kroner': 'SEK NOK DKK ISK',
  'Fr franc francs francos': 'CHF XOF XAF XPF CDF BIF DJF GNF KMF RWF',
  'CFA FCFA': 'XOF XAF',
  'zł zloty': 'PLN',
  Kč: 'CZK',
  'Ft forint': 'HUF',
  'lei leu': 'RON MDL',
  KM: 'BAM',
  '₽ руб р': 'RUB BYN',
  '₴ грн': 'UAH',
  '₺ TL lira': 'TRY',
  '₪ shekel shekels': 'ILS',
  '₸ тг': 'KZT',
  '₾': 'GEL',
  '֏': 'AMD',
  '₼': 'AZN',
  '₮ төг': 'MNT',
  '؋': 'AFN',
  '৳ Tk taka': 'BDT',
  '฿ baht บาท': 'THB',
  '₫ đ': 'VND',
  '₭': 'LAK',
  '៛': 'KHR',
  '₱': 'PHP',
  'Rp rupiah': 'IDR',
  'RM ringgit': 'MYR',
  '₦ naira': 'NGN',
  '₵ GH₵ cedis': 'GHS',
  KSh: 'KES',
  TSh: 'TZS',
  USh: 'UGX',
  'R rand': 'ZAR',
  'Dh Dhs dirham dirhams درهم': 'AED MAD',
  'rial riyal ريال ریال': 'SAR IRR QAR OMR YER',
  'dinar dinars دينار': 'KWD JOD IQD BHD DZD TND LYD RSD',
  KD: 'KWD',
  'S/ sol soles': 'PEN',
  Bs: 'BOB VES',
  bolivianos: 'BOB',
  bolívares: 'VES',
  '₲ Gs guaraníes': 'PYG',
  '₡ colones': 'CRC',
  'Q quetzales': 'GTQ',
  'L lempiras': 'HNL',
  córdobas: 'NIO',
  'B/ balboas': 'PAB',
};

const BY_SIGN = new Map(
  Object.entries(MEANINGS).flatMap(([signs, codes]) =>
    signs.split(' ').map((sign) => [fold(sign), codes.split(' ')] as const),
  ),
);

/** The currencies that a code, sign or word typed beside an amount can mean. None, for any other word. */
export function currenciesMeantBy(typed: string): string[] {
  const word = fold(typed.replace(/\.$/, ''));
  const code = currencyCode.safeParse(/^\$?([a-z]{3})\$?$/.exec(word)?.[1]).data;
  return BY_SIGN.get(word) ?? (code ? [code] : []);
}
