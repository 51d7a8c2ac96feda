import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { commonText } from '../../locales/en/common';
import { SwitchRow } from '../common/Choices';
import { HelpButton } from '../common/HelpButton';

/** One setting, shared by every screen that shows balances. */
export function TodaysMoneySwitch({ inflationPct }: { inflationPct: number }) {
  const isTodaysMoney = useSettings((settings) => settings.isTodaysMoney);
  const updateSettings = useUpdateSettings();
  const { formatPercent } = useFormatter();
  return (
    <SwitchRow
      title={commonText.todaysMoney}
      detail={commonText.todaysMoneyDetail(formatPercent(inflationPct))}
      accessory={<HelpButton topic="todaysMoney" subject={commonText.todaysMoney} />}
      isOn={isTodaysMoney}
      onChange={(isOn) => updateSettings({ isTodaysMoney: isOn })}
    />
  );
}
