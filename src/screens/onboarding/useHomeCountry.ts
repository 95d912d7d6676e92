import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApis, useServices } from '../../context/SessionContext';
import { chooseHomeCountry } from '../../domain/countries';
import type { CountrySource } from './CountryRow';

export interface HomeCountry {
  country: string | null;
  source: CountrySource;
  setCountry: (country: string) => void;
}

/** Returns the user's choice of country, or the server's guess until there is one. */
export function useHomeCountry(): HomeCountry {
  const { geo } = useApis();
  const { device } = useServices();
  const [chosenCountry, setCountry] = useState<string | null>(null);
  const guess = useQuery({
    queryKey: ['geo'],
    queryFn: ({ signal }) => geo.guessCountry(signal),
    staleTime: Infinity,
  });

  if (chosenCountry) {
    return { country: chosenCountry, source: 'chosen', setCountry };
  }
  if (guess.isPending) {
    return { country: null, source: 'guessing', setCountry };
  }
  const country = chooseHomeCountry(guess.data ?? null, device.region);
  return { country, source: country ? 'guessed' : 'guessFailed', setCountry };
}
