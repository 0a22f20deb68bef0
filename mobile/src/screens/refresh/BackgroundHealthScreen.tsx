import { EXCHANGE_IDS } from '@goldwick/market-data';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CircleButton from '../../components/common/CircleButton';
import LinkRow from '../../components/common/LinkRow';
import RowGroup from '../../components/common/RowGroup';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeading from '../../components/common/SectionHeading';
import { useAppDispatch, useAppSelector } from '../../components/hooks/storeHooks';
import { useNow } from '../../components/hooks/useNow';
import { useOpenExternalPage } from '../../components/hooks/useOpenExternalPage';
import ExchangeHealthRow from '../../components/refresh/ExchangeHealthRow';
import HealthCheckRow from '../../components/refresh/HealthCheckRow';
import HealthSummaryCard from '../../components/refresh/HealthSummaryCard';
import TestAlertButton from '../../components/refresh/TestAlertButton';
import type { StackScreenProps } from '../../config/routes';
import { useServices } from '../../platform/ServicesContext';
import { selectHealthStates } from '../../store/background/healthChecks';
import { runBackgroundCycle } from '../../tasks/runBackgroundCycle';

const VENDOR_GUIDE_URL = 'https://dontkillmyapp.com/';

export default function BackgroundHealthScreen({
  navigation,
}: StackScreenProps<'BackgroundHealth'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const dispatch = useAppDispatch();
  const openExternalPage = useOpenExternalPage();
  const healthStates = useAppSelector(selectHealthStates);
  const now = useNow();
  const [isChecking, setIsChecking] = useState(false);

  async function runCheck(): Promise<void> {
    setIsChecking(true);
    await dispatch(runBackgroundCycle('manual'));
    setIsChecking(false);
  }

  return (
    <ScreenLayout footer={<TestAlertButton />}>
      <ScreenHeader title={t('refresh.health.title')} onBack={navigation.goBack}>
        <CircleButton
          icon={RefreshCw}
          label={t('refresh.health.checkNow')}
          isDisabled={isChecking}
          onPress={runCheck}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <HealthSummaryCard />
        <SectionHeading title={t('refresh.health.device')} />
        <RowGroup>
          {healthStates.map(healthState => (
            <HealthCheckRow key={healthState} healthState={healthState} />
          ))}
          <LinkRow
            icon={ExternalLink}
            title={t('refresh.health.guideTitle')}
            subtitle={t('refresh.health.guideSubtitle')}
            onPress={() => openExternalPage(() => links.openExternalUrl(VENDOR_GUIDE_URL))}
          />
        </RowGroup>
        <SectionHeading title={t('refresh.health.exchanges')} />
        <RowGroup>
          {EXCHANGE_IDS.map(exchange => (
            <ExchangeHealthRow key={exchange} exchange={exchange} now={now} />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
