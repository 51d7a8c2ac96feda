import { useRef, useState } from 'react';

import type { InflationFigure } from '../../config/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { settingsText } from '../../locales/en/settings';
import { fieldSchemas } from '../../scenario/fieldSchemas';
import { readNumber } from '../../scenario/readNumber';
import { fetchInflationSuggestion } from '../../services/inflation/fetchInflationSuggestion';
import { useDefaultRegion } from './useDefaultRegion';

const MAX_FRACTION_DIGITS = 6;

/** The default inflation field. A fetched suggestion only fills the field; `saveValue` stores it. */
export function useInflationForm() {
  const services = useServices();
  const { settingsStore } = useStores();
  const region = useDefaultRegion();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const { decimalSeparator, formatNumber } = useFormatter();
  const [inputText, setInputText] = useState('');
  const [fetchedFigure, setFetchedFigure] = useState<InflationFigure | null>(null);
  const [isFetching, setIsFetching] = useState(false);
  /** A response is ignored unless its request has this number. */
  const requestNumberRef = useRef(0);

  const { value, error } = readNumber(inputText, fieldSchemas.inflationPct, decimalSeparator);
  const suggestion = fetchedFigure?.value === value ? fetchedFigure : null;

  function fillField(valuePct: number, figure: InflationFigure | null) {
    setInputText(formatNumber(valuePct, MAX_FRACTION_DIGITS));
    setFetchedFigure(figure);
  }

  function cancelFetch() {
    requestNumberRef.current += 1;
    setIsFetching(false);
  }

  return {
    inputText,
    error: error?.message,
    /** The fetched figure, while the field holds its value. */
    suggestion,
    isFetching,
    cancelFetch,

    resetForm() {
      const { defaultInflationPct, fetchedInflation } = settingsStore.getState();
      fillField(defaultInflationPct, fetchedInflation);
    },

    changeText(text: string) {
      cancelFetch();
      setInputText(text);
    },

    async fetchSuggestion() {
      const requestNumber = ++requestNumberRef.current;
      setIsFetching(true);
      const figure = await fetchInflationSuggestion(services, region).catch(() => null);
      if (requestNumber !== requestNumberRef.current) return;
      setIsFetching(false);
      if (figure) fillField(figure.value, figure);
      else showToast(settingsText.inflation.fetchFailed, 'error');
    },

    /** Resolves to whether the value was valid and has been stored. */
    saveValue: async () =>
      !error && updateSettings({ defaultInflationPct: value, fetchedInflation: suggestion }),
  };
}
