import { DAY_MS } from '@safi/core/calendar';
import { bankPatternSchema, type BankPattern } from '@safi/core/capture';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';

function selectValidPatterns(documents: unknown[]): BankPattern[] {
  return documents.flatMap((document) => bankPatternSchema.safeParse(document).data ?? []);
}

/** Returns the server's patterns for `country`, from the lookup cache when offline. */
export function useCountryBankPatterns(country: string): BankPattern[] | undefined {
  const { remoteStore } = useServices();
  return useQuery({
    queryKey: ['bankPatterns', country],
    queryFn: () => remoteStore.readBankPatterns(country),
    select: selectValidPatterns,
    staleTime: DAY_MS,
  }).data;
}

export function useBankPatterns(): BankPattern[] | undefined {
  return useCountryBankPatterns(usePersonalAccountData().profile.country);
}
