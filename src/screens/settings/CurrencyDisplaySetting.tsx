import { CURRENCY_DISPLAYS } from '../../config/currencies';
import { useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { settingsText } from '../../locales/en/settings';
import { getRegionCurrency } from '../../scenario/defaults';
import { getDeviceLocale } from '../../utils/deviceLocale';
import { createFormatter } from '../../utils/formatter';
import { OptionSetting } from './OptionSetting';
import { useDefaultRegion } from './useDefaultRegion';

const EXAMPLE_AMOUNT = 1234;

export function CurrencyDisplaySetting() {
  const text = settingsText.currencyDisplay;
  const updateSettings = useUpdateSettings();
  const value = useSettings((settings) => settings.currencyDisplay);
  const locale = getDeviceLocale();
  const currency = getRegionCurrency(useDefaultRegion(), locale.currency);
  const options = CURRENCY_DISPLAYS.map((currencyDisplay) => ({
    value: currencyDisplay,
    title: createFormatter({ ...locale, currency, currencyDisplay }).formatMoney(EXAMPLE_AMOUNT),
    detail: text.options[currencyDisplay],
  }));
  return (
    <OptionSetting
      icon="cash-outline"
      title={text.title}
      options={options}
      value={value}
      onChange={(currencyDisplay) => updateSettings({ currencyDisplay })}
    />
  );
}
