import type { ExchangeId } from '@goldwick/market-data';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChipScroller from '../../components/common/ChipScroller';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ListingFeedList from '../../components/listings/ListingFeedList';
import { useOpenListingToggles } from '../../components/listings/useOpenListingToggles';
import { EXCHANGE_OPTIONS } from '../../components/prices/exchangeOptions';
import type { StackScreenProps } from '../../config/routes';

export default function ListingsScreen({ navigation }: StackScreenProps<'Listings'>): ReactElement {
  const { t } = useTranslation();
  const openToggles = useOpenListingToggles();
  const [exchange, setExchange] = useState<ExchangeId | null>(null);

  return (
    <ScreenLayout>
      <ScreenHeader title={t('listings.title')} onBack={navigation.goBack}>
        <CircleButton icon={Bell} label={t('listings.feed.notifications')} onPress={openToggles} />
      </ScreenHeader>
      <ChipScroller<ExchangeId | null>
        label={t('listings.feed.filter')}
        options={[{ value: null, label: t('listings.feed.all') }, ...EXCHANGE_OPTIONS]}
        selectedValue={exchange}
        onSelect={setExchange}
      />
      {/* The key resets the scroll position and the range of polled rows. */}
      <ListingFeedList key={exchange} exchange={exchange} />
    </ScreenLayout>
  );
}
