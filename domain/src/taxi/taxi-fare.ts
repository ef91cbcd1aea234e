import { TAXI_TARIFF, type TaxiDestination } from './taxi-tariff';

export interface TaxiRide {
  destination: TaxiDestination;
  passengerCount: number;
  bagCount: number;
  isAtNight: boolean;
}

export interface TaxiCharge {
  kind: 'passengers' | 'bags' | 'night';
  quantity: number;
  unitPriceUsd: number;
  amountUsd: number;
}

export interface TaxiFare {
  /** Only the charges that apply. */
  charges: TaxiCharge[];
  totalUsd: number;
}

function createCharge(kind: TaxiCharge['kind'], quantity: number, unitPriceUsd: number): TaxiCharge {
  return { kind, quantity, unitPriceUsd, amountUsd: quantity * unitPriceUsd };
}

export function calculateTaxiFare({ destination, passengerCount, bagCount, isAtNight }: TaxiRide): TaxiFare {
  const passengerFareUsd = passengerCount === 1 ? destination.singleFareUsd : destination.groupFareUsd;
  const charges = [
    createCharge('passengers', passengerCount, passengerFareUsd),
    createCharge('bags', bagCount, TAXI_TARIFF.bagFeeUsd),
    createCharge('night', isAtNight ? passengerCount : 0, TAXI_TARIFF.nightSurchargeUsd),
  ].filter(({ quantity }) => quantity > 0);
  return { charges, totalUsd: charges.reduce((sumUsd, { amountUsd }) => sumUsd + amountUsd, 0) };
}

export function formatPassengerFares({ singleFareUsd, groupFareUsd }: TaxiDestination): string {
  return singleFareUsd === groupFareUsd
    ? `$${singleFareUsd} each`
    : `$${singleFareUsd} alone, $${groupFareUsd} each for two or more`;
}
