import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../domain/portfolio/holding';
import { PRIVACY_MASK } from '../../widgets/parts/portfolioSummary';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import AssetLogo from '../prices/AssetLogo';
import { describePriceSource } from './describePriceSource';

const LABEL_KEYS = ['portfolio.form.amount', 'portfolio.form.value', 'portfolio.pnl'] as const;

/** Replaces the fields in privacy mode, so that a tap on a holding reveals no figure. */
export default function MaskedHoldingFields({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={asset.coin}
        subtitle={describePriceSource(t, asset)}
        leading={<AssetLogo asset={asset.coin} />}
      >
        <ThemedIcon icon={EyeOff} />
      </ListRow>
      {LABEL_KEYS.map(key => (
        <ListRow key={key} title={t(key)}>
          <ThemedText variant="titleMedium" color="textSecondary">
            {PRIVACY_MASK}
          </ThemedText>
        </ListRow>
      ))}
    </RowGroup>
  );
}
