import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PriceAlertList from '../../components/alerts/PriceAlertList';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import ListingWatchList from '../../components/listings/ListingWatchList';
import type { TabScreenProps } from '../../config/routes';
import { space } from '../../theme';

export default function AlertsScreen({
  navigation,
  route,
}: TabScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  // A deep link can supply any text.
  const section = route.params?.section === 'listings' ? 'listings' : 'prices';
  return (
    <ScreenLayout>
      <ScreenHeader title={t('common.tab.alerts')}>
        {section === 'prices' && (
          <CircleButton
            icon={Plus}
            label={t('alerts.newAlert')}
            onPress={() => navigation.navigate('AlertForm')}
          />
        )}
      </ScreenHeader>
      <View style={styles.tabs}>
        <UnderlineTabs<typeof section>
          options={[
            { value: 'prices', label: t('listings.priceAlertsTab') },
            { value: 'listings', label: t('listings.title') },
          ]}
          selectedValue={section}
          onSelect={value => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'prices' ? <PriceAlertList /> : <ListingWatchList />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: space.x1, paddingHorizontal: space.gutter },
});
