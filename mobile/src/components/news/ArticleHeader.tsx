import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { space } from '../../theme';
import CircleButton from '../common/CircleButton';
import ThemedText from '../common/ThemedText';

type Props = {
  source: string;
  /** The host of the current page, which changes when the user follows a link. */
  hostname: string;
  onBack: () => void;
  /** Shows a cross, which leaves without stepping through the page history. */
  onClose?: () => void;
  onShare: () => void;
  onOpenExternally: () => void;
};

export default function ArticleHeader({
  source,
  hostname,
  onBack,
  onClose,
  onShare,
  onOpenExternally,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  return (
    <View style={styles.header}>
      <CircleButton
        icon={ArrowLeft}
        label={t('common.action.back')}
        hasInitialFocus={isTv}
        onPress={onBack}
      />
      {onClose && (
        <CircleButton icon={X} label={t('common.action.close')} isBorderless onPress={onClose} />
      )}
      <View style={styles.texts}>
        <ThemedText role="heading" variant="titleMedium" numberOfLines={1}>
          {source}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {hostname}
        </ThemedText>
      </View>
      <CircleButton icon={Share2} label={t('common.action.share')} isBorderless onPress={onShare} />
      <CircleButton
        icon={ExternalLink}
        label={t('news.article.openExternally')}
        isBorderless
        onPress={onOpenExternally}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: space.x2,
    paddingLeft: space.gutter,
  },
  texts: { flex: 1, paddingLeft: space.x3 },
});
