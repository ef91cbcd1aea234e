/** Corrections to the city-timezones table. A key is `<ISO 3166-1 code>/<name in the source>`. */
import { HOME_AIRPORT } from '../../domain/src/airports/home-airport';

/** Current English names. The source's name remains searchable. */
export const NAMES: Record<string, string> = {
  "AG/Saint John's": 'St. John’s',
  'BE/Antwerpen': 'Antwerp',
  'BE/Gent': 'Ghent',
  'BR/Belem': 'Belém',
  'BR/Brasilia': 'Brasília',
  'BR/Sao Paulo': 'São Paulo',
  'CL/Coihaique': 'Coyhaique',
  'CO/Bogota': 'Bogotá',
  'CO/Medellin': 'Medellín',
  'DK/København': 'Copenhagen',
  'EG/El Giza': 'Giza',
  'GT/Guatemala': 'Guatemala City',
  'ID/Ujungpandang': 'Makassar',
  'IL/Tel Aviv-Yafo': 'Tel Aviv',
  'KW/Kuwait': 'Kuwait City',
  'LY/Banghazi': 'Benghazi',
  'MM/Rangoon': 'Yangon',
  'MX/Cancun': 'Cancún',
  'SA/Ad Damman': 'Dammam',
  'SA/Makkah': 'Mecca',
  'SE/Göteborg': 'Gothenburg',
  'UA/Dnipropetrovsk': 'Dnipro',
  'US/Ft. Worth': 'Fort Worth',
};

/** Other names that travelers search for. */
export const ALIASES: Record<string, string> = {
  'CN/Beijing': 'Peking',
  'ID/Denpasar': 'Bali',
  'IN/Bengaluru': 'Bangalore',
  'IN/Chennai': 'Madras',
  'IN/Kolkata': 'Calcutta',
  'IN/Mumbai': 'Bombay',
  'UA/Kyiv': 'Kiev',
  'US/Los Angeles': 'LA',
  'US/New York': 'NYC City',
  'US/Washington, D.C.': 'DC',
  'VI/Christiansted': 'St. Croix',
  'VN/Ho Chi Minh City': 'Saigon',
};

export const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  BL: 'St. Barts',
  GB: 'UK',
  SX: 'St. Maarten',
  US: 'USA',
  VG: 'BVI',
  VI: 'US USVI',
};

/** Cities that the source puts across a border. */
export const TIME_ZONES: Record<string, string> = {
  'BO/Cobija': 'America/La_Paz',
  'BO/Puerto Heath': 'America/La_Paz',
  'MC/Monaco': 'Europe/Monaco',
  'MX/Ciudad Juárez': 'America/Ciudad_Juarez',
  'TZ/Mbamba Bay': 'Africa/Dar_es_Salaam',
  'VA/Vatican City': 'Europe/Vatican',
};

/** By province: Chilean regions whose zones are newer than the source, and Chinese provinces on Beijing time. */
export const PROVINCE_TIME_ZONES: Record<string, string> = {
  'Aisén del General Carlos Ibáñez del Campo': 'America/Coyhaique',
  'Magallanes y Antártica Chilena': 'America/Punta_Arenas',
  Gansu: 'Asia/Shanghai',
  Guangdong: 'Asia/Shanghai',
  Xizang: 'Asia/Shanghai',
};

/** For the cities that come from a zone's name. */
export const ZONE_CITY_NAMES: Record<string, string> = {
  'Antarctica/DumontDUrville': 'Dumont d’Urville',
  'Pacific/Easter': 'Easter Island',
};

/** `population` is approximate, and only sets the rank. */
export const ADDED_CITIES = [
  {
    name: 'St. Thomas',
    alias: 'Charlotte Amalie',
    countryCode: 'VI',
    tz: HOME_AIRPORT.tz,
    population: 42_000,
  },
  { name: 'Cruz Bay', alias: 'St. John', countryCode: 'VI', tz: HOME_AIRPORT.tz, population: 3000 },
  { name: 'Road Town', alias: 'Tortola', countryCode: 'VG', tz: 'America/Tortola', population: 15_000 },
];
