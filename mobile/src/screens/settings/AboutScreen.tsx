import { EXCHANGE_NAMES } from '@goldwick/market-data';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import LinkRow from '../../components/common/LinkRow';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeading from '../../components/common/SectionHeading';
import BrandHeader from '../../components/settings/BrandHeader';
import { APP_NAME } from '../../config/defaults';
import type { StackScreenProps } from '../../config/routes';
import { useServices } from '../../platform/ServicesContext';

const EXCHANGE_LIST = Object.values(EXCHANGE_NAMES).join(', ');

const NOTE_ICONS = {
  prices: ChartCandlestick,
  fiat: Coins,
  sentiment: Gauge,
  news: Newspaper,
  local: Lock,
  network: ArrowDownUp,
  ads: Megaphone,
  disclaimer: Scale,
  translations: Languages,
};

function NoteRow({ name }: { name: keyof typeof NOTE_ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={NOTE_ICONS[name]}
      title={t(`settings.about.note.${name}.title`)}
      subtitle={t(`settings.about.note.${name}.description`, { exchanges: EXCHANGE_LIST })}
    />
  );
}

export default function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { AdSlot } = useServices();
  return (
    <ScreenLayout>
      <ScreenHeader title={t('settings.about.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <BrandHeader title={APP_NAME} subtitle={t('settings.about.version', { version })} />
        <SectionHeading title={t('settings.about.sources')} />
        <RowGroup>
          <NoteRow name="prices" />
          <NoteRow name="fiat" />
          <NoteRow name="sentiment" />
          <NoteRow name="news" />
        </RowGroup>
        <SectionHeading title={t('settings.about.privacy')} />
        <RowGroup>
          <NoteRow name="local" />
          <NoteRow name="network" />
          {AdSlot && <NoteRow name="ads" />}
        </RowGroup>
        <SectionHeading title={t('settings.about.legal')} />
        <RowGroup>
          <NoteRow name="disclaimer" />
          <NoteRow name="translations" />
          <LinkRow
            icon={FileText}
            title={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
