import { useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { OptionRow } from '../../components/common/Choices';
import { Icon } from '../../components/common/Icon';
import { FilledInput } from '../../components/common/Inputs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useScenarios } from '../../hooks/useStores';
import { compareText } from '../../locales/en/compare';
import { regionNames } from '../../locales/en/regions';
import { scenariosText } from '../../locales/en/scenarios';
import { formatInstantDate } from '../../utils/dates';

const MIN_COUNT_FOR_SEARCH = 8;
/** A sheet does not virtualise its rows, so a longer list is narrowed by searching. */
const MAX_OPTION_COUNT = 25;

type ScenarioOptionsProps = { selectedId: string; onSelect(scenarioId: string): void };

export function ScenarioOptions({ selectedId, onSelect }: ScenarioOptionsProps) {
  const summaries = useScenarios((state) => state.summaries);
  const { formatNumber } = useFormatter();
  const [query, setQuery] = useState('');
  const text = compareText.picker;

  const searchTerm = query.trim().toLowerCase();
  const matches = summaries.filter(({ name }) => name.toLowerCase().includes(searchTerm));
  const options = matches.slice(0, MAX_OPTION_COUNT);
  const overflowNote =
    matches.length > options.length
      ? text.moreMatches(formatNumber(options.length), formatNumber(matches.length))
      : undefined;
  const searchNote = matches.length === 0 ? text.noMatch : overflowNote;
  useAnnouncement(searchNote);

  return (
    <>
      {summaries.length >= MIN_COUNT_FOR_SEARCH && (
        <FilledInput
          label={text.search}
          placeholder={text.search}
          leading={<Icon name="search" size={18} color="textSecondary" />}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {searchNote !== undefined && (
        <AppText variant="label" color="textSecondary">
          {searchNote}
        </AppText>
      )}
      {options.map(({ id, name, region, updatedAt }) => (
        <OptionRow
          key={id}
          title={name}
          detail={`${regionNames[region]} · ${scenariosText.savedDate(formatInstantDate(updatedAt))}`}
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </>
  );
}
