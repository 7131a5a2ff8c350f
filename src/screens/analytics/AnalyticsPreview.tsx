import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SettingsRow } from '../../components/SettingsRow';

const CHARTS = [
  { name: 'costs', icon: 'coins' },
  { name: 'consumption', icon: 'chart-line' },
  { name: 'prices', icon: 'gas-pump' },
  { name: 'comparison', icon: 'scale-balanced' },
] as const;

/** Lists the charts that Pro unlocks. */
export function AnalyticsPreview() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {CHARTS.map(({ name, icon }) => (
        <SettingsRow key={name} icon={icon} label={t(`analytics.preview.${name}`)} />
      ))}
    </ListGroup>
  );
}
