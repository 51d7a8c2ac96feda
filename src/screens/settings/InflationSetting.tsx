import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { Field } from '../../components/common/Field';
import { NumberInput } from '../../components/common/Inputs';
import { Notice } from '../../components/common/Notice';
import { ListRow } from '../../components/common/Rows';
import { Sheet } from '../../components/common/Sheet';
import { REGIONS } from '../../config/regions';
import type { InflationFigure } from '../../config/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useStores';
import { regionNames } from '../../locales/en/regions';
import { settingsText } from '../../locales/en/settings';
import { useInflationForm } from './useInflationForm';

const text = settingsText.inflation;

function SuggestionSource({ figure: { country, year, value } }: { figure: InflationFigure }) {
  const { formatPercent } = useFormatter();
  const region = REGIONS.find((knownRegion) => knownRegion === country);
  const title = text.suggestion(formatPercent(value), region ? regionNames[region] : text.world, year);
  return (
    <Notice icon="stats-chart-outline" title={title}>
      {text.source}
    </Notice>
  );
}

export function InflationSetting() {
  const { formatPercent } = useFormatter();
  const defaultInflationPct = useSettings((settings) => settings.defaultInflationPct);
  const form = useInflationForm();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    form.resetForm();
    setIsOpen(true);
  }

  function closeSheet() {
    form.cancelFetch();
    setIsOpen(false);
  }

  async function saveAndClose() {
    if (await form.saveValue()) closeSheet();
  }

  return (
    <>
      <ListRow
        icon="trending-up-outline"
        title={text.title}
        value={formatPercent(defaultInflationPct)}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        title={text.title}
        onClose={closeSheet}
        footer={<Button label={text.save} isDisabled={form.error !== undefined} onPress={saveAndClose} />}
      >
        <Field label={text.label} hint={text.introduction} error={form.error}>
          <NumberInput
            label={text.label}
            value={form.inputText}
            onChangeText={form.changeText}
            isInvalid={form.error !== undefined}
            suffix={text.unit}
            allowsNegative
            returnKeyType="done"
          />
        </Field>
        {form.suggestion && <SuggestionSource figure={form.suggestion} />}
        <Button
          label={text.fetch}
          variant="secondary"
          icon="cloud-download-outline"
          isLoading={form.isFetching}
          onPress={form.fetchSuggestion}
        />
      </Sheet>
    </>
  );
}
