import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { describeFrequency, describeQuietHours } from './describeRefresh';

type Props = { subtitle?: string };

/** States the refresh interval and quiet hours, with a link to change them. */
export default function CheckFrequencyCard({ subtitle }: Props): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const { t } = localization;
  const frequency = describeFrequency(t, settings);
  const title = settings.quietHours
    ? t('refresh.checkedWithPause', {
        frequency,
        range: describeQuietHours(localization, settings.quietHours),
      })
    : t('refresh.checked', { frequency });
  return (
    <Card variant="rows">
      <ListRow icon={Clock} title={title} subtitle={subtitle}>
        <ActionButton
          variant="text"
          label={t('common.action.change')}
          accessibilityLabel={t('refresh.changeFrequency')}
          onPress={() => navigation.navigate('RefreshSettings')}
        />
      </ListRow>
    </Card>
  );
}
