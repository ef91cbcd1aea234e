import { HOME_AIRPORT } from '@airport/domain/airports';
import { createFareSearchSchema, type FareSearch, getEarliestDepartureDate } from '@airport/domain/fares';
import { addDays } from '@airport/domain/time';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getNowMs } from '../../api/server-clock';
import { createFormResolver } from '../../components/forms/create-form-resolver';
import { useNowMs } from '../../hooks/use-now-ms';

/** A field that is not filled in holds an empty string. */
type FareFormValues = Required<FareSearch>;

export type FareForm = UseFormReturn<FareFormValues, unknown, FareSearch>;

const fareSearchSchema = createFareSearchSchema(getNowMs);

const fareFormSchema = z
  .transform((values: FareFormValues): z.input<typeof fareSearchSchema> => ({
    ...values,
    returnDate: values.returnDate || undefined,
  }))
  .pipe(fareSearchSchema);

/** Returns undefined unless `prefill` is a complete, valid search. */
export function parsePrefilledSearch(prefill: Partial<FareSearch>): FareSearch | undefined {
  return fareSearchSchema.safeParse({ ...prefill, originCode: prefill.originCode ?? HOME_AIRPORT.code }).data;
}

export function useFareForm(prefill: Partial<FareSearch>): FareForm {
  const nowMs = useNowMs();
  const originCode = prefill.originCode ?? HOME_AIRPORT.code;
  return useForm({
    resolver: createFormResolver(fareFormSchema),
    defaultValues: {
      originCode,
      destinationCode: prefill.destinationCode ?? '',
      departureDate: prefill.departureDate ?? addDays(getEarliestDepartureDate(originCode, nowMs), 1),
      returnDate: prefill.returnDate ?? '',
      passengerCount: prefill.passengerCount ?? 1,
    },
  });
}
