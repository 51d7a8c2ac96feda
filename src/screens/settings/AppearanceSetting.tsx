import { Icon, type IconName } from '../../components/common/Icon';
import { type Appearance, APPEARANCES } from '../../config/settings';
import { useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { settingsText } from '../../locales/en/settings';
import { OptionSetting } from './OptionSetting';

const ICONS: Record<Appearance, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceSetting() {
  const text = settingsText.appearance;
  const updateSettings = useUpdateSettings();
  const value = useSettings((settings) => settings.appearance);
  const options = APPEARANCES.map((appearance) => ({
    value: appearance,
    title: text.options[appearance],
    leading: <Icon name={ICONS[appearance]} color="accentText" />,
  }));
  return (
    <OptionSetting
      icon="contrast-outline"
      title={text.title}
      options={options}
      value={value}
      onChange={(appearance) => updateSettings({ appearance })}
    />
  );
}
