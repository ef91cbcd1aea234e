import { TAXI_TARIFF, type TaxiDestination } from './taxi-tariff';

export interface TaxiRide {
  destination: TaxiDestination;
  passengerCount: number;
  bagCount: number;
  isAtNight: boolean;
}

export interface TaxiFare {
  passengersUsd: number;
  bagsUsd: number;
  nightUsd: number;
  totalUsd: number;
}

export function calculateTaxiFare({ destination, passengerCount, bagCount, isAtNight }: TaxiRide): TaxiFare {
  const farePerPassengerUsd = passengerCount === 1 ? destination.singleFareUsd : destination.groupFareUsd;
  const passengersUsd = passengerCount * farePerPassengerUsd;
  const bagsUsd = bagCount * TAXI_TARIFF.bagFeeUsd;
  const nightUsd = isAtNight ? passengerCount * TAXI_TARIFF.nightSurchargeUsd : 0;
  return { passengersUsd, bagsUsd, nightUsd, totalUsd: passengersUsd + bagsUsd + nightUsd };
}

export function formatPassengerFares({ singleFareUsd, groupFareUsd }: TaxiDestination): string {
  return singleFareUsd === groupFareUsd
    ? `$${singleFareUsd} each`
    : `$${singleFareUsd} alone, $${groupFareUsd} each for two or more`;
}
