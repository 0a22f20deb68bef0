import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_NAME } from '../../config/defaults';
import { useServices } from '../../platform/ServicesContext';
import BrandMark from '../common/BrandMark';
import CircleButton from '../common/CircleButton';
import ScreenHeader from '../common/ScreenHeader';
import { useAppNavigation, useOpenChart } from '../hooks/useAppNavigation';
import PairPicker from '../pairPicker/PairPicker';

type Props = { onRefresh: () => void };

export default function MarketHeader({ onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openChart = useOpenChart();
  const { isTv } = useServices().device;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ScreenHeader title={APP_NAME} leading={<BrandMark size={28} />}>
        <CircleButton
          icon={Search}
          label={t('market.search')}
          onPress={() => setIsPickerOpen(true)}
        />
        {isTv ? (
          <CircleButton icon={RefreshCw} label={t('common.action.refresh')} onPress={onRefresh} />
        ) : (
          <CircleButton
            icon={SquarePlus}
            label={t('market.addWidget')}
            onPress={() => navigation.navigate('Widgets')}
          />
        )}
      </ScreenHeader>
      {isPickerOpen && <PairPicker onSelect={openChart} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
