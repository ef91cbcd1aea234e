import { getAirlineCode } from '../flights';
import type { FlightSegment } from './trip-schemas';
import { isWebUrl } from './web-url';

/** By IATA code. For 9K, LF, SY and U2 it is the home page, since no check-in page is known. */
const CHECK_IN_URLS: Record<string, string> = {
  '6E': 'https://www.goindigo.in/web-check-in.html',
  '9K': 'https://www.capeair.com/',
  AA: 'https://www.aa.com/reservation/flightCheckInViewReservationsAccess.do',
  AC: 'https://www.aircanada.com/home/ca/en/aco/checkin',
  AF: 'https://wwws.airfrance.ca/en/check-in',
  AI: 'https://www.airindia.com/content/air-india/in/en/manage/web-checkin.html',
  AM: 'https://www.aeromexico.com/en-gb/check-in',
  AS: 'https://reservations.alaskaair.com/checkin',
  AV: 'https://checkinnew.avianca.com/Check-In?lang=En',
  B6: 'https://www.jetblue.com/checkin',
  BA: 'https://www.britishairways.com/travel/olcilandingpageauthreq/public/en_gb',
  BW: 'https://www.caribbean-airlines.com/#/plan-your-trip/check-in',
  CA: 'https://m.airchina.com.cn/ac/c/invoke/overseasWebsite/introduction@pg?registerType=418&channel=Overseas_GB&lang=en_US',
  CX: 'https://www.cathaypacific.com/cx/en_CA/manage-booking/check-in.html',
  CZ: 'https://b2c.csair.com/B2C40/modules/bookingnew/manage/login.html',
  DL: 'https://www.delta.com/PCCOciWeb/app/index.html',
  EK: 'https://www.emirates.com/english/manage-booking/online-check-in/',
  EY: 'https://www.etihad.com/en/manage/check-in',
  F9: 'https://www.flyfrontier.com/travel/my-trips/check-in/',
  FR: 'https://www.ryanair.com/gb/en/lp/check-in',
  IB: 'https://www.iberia.com/us/online-checkin/',
  JL: 'https://digital.jal.co.jp/ssci/identification?lang=en-GB',
  KE: 'https://www.koreanair.com/check-in',
  KL: 'https://www.klm.ca/check-in',
  LA: 'https://www.latamairlines.com/us/en/check-in',
  LF: 'https://www.contourairlines.com/',
  LH: 'https://www.lufthansa.com/ca/en/online-check-in',
  LX: 'https://www.swiss.com/ca/en/fly/check-in/online-check-in',
  MU: 'https://www.ceair.com/en/usd/self-service/before/checkin',
  MX: 'https://www.flybreeze.com/check-in',
  NH: 'https://www.ana.co.jp/en/us/travel-information/online-check-in/',
  QF: 'https://www.qantas.com/en-gb/manage-booking/check-in',
  QR: 'https://cki.qatarairways.com/cki/dashboard',
  SQ: 'https://www.singaporeair.com/checkInSecuredUser.form',
  SY: 'https://www.suncountry.com/',
  TK: 'https://www.turkishairlines.com/en-int/flights/manage-booking/',
  U2: 'https://www.easyjet.com/en/',
  UA: 'https://www.united.com/en/us/checkin',
  VS: 'https://www.virginatlantic.com/PCCOciWeb/findBy',
  WN: 'https://www.southwest.com/air/check-in/index.html',
  WS: 'https://checkin.westjet.com',
};

/** Returns the saved URL, else the airline's, else a web search for it. */
export function getCheckInUrl({ checkInUrl, number, airline }: FlightSegment): string {
  if (checkInUrl && isWebUrl(checkInUrl)) return checkInUrl;
  const searchQuery = new URLSearchParams({ q: `${airline} online check-in` });
  return CHECK_IN_URLS[getAirlineCode(number)] ?? `https://www.google.com/search?${searchQuery.toString()}`;
}
