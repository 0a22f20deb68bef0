import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import StatusMessage from '../../components/common/StatusMessage';
import { useBackButton } from '../../components/hooks/useBackButton';
import { useOpenExternalPage } from '../../components/hooks/useOpenExternalPage';
import { useSnackbar } from '../../components/hooks/useSnackbar';
import ArticleHeader from '../../components/news/ArticleHeader';
import PageProgressBar from '../../components/news/PageProgressBar';
import { useArticleBrowser } from '../../components/news/useArticleBrowser';
import type { StackScreenProps } from '../../config/routes';
import { getWebHostname } from '../../domain/news/getWebHostname';
import { useServices } from '../../platform/ServicesContext';

export default function ArticleScreen({
  navigation,
  route,
}: StackScreenProps<'Article'>): ReactElement {
  const { url, title, source } = route.params;
  const { t } = useTranslation();
  const { ArticleWebView, links, logger, sharer } = useServices();
  const showSnackbar = useSnackbar();
  const openExternalPage = useOpenExternalPage();
  const browser = useArticleBrowser(url);
  useBackButton(browser.openPreviousPage);
  const hostname = getWebHostname(browser.pageUrl);

  if (hostname === null) {
    return (
      <ScreenLayout>
        <ScreenHeader title={source} onBack={navigation.goBack} />
        <StatusMessage
          isError
          icon={Unlink}
          title={t('news.article.invalidLinkTitle')}
          message={t('news.article.invalidLinkMessage')}
        />
      </ScreenLayout>
    );
  }

  const handleBack = (): void => {
    if (!browser.openPreviousPage()) {
      navigation.goBack();
    }
  };

  const sharePage = async (): Promise<void> => {
    try {
      await sharer.shareLink(browser.pageUrl, browser.hasLeftArticle ? hostname : title);
    } catch (error) {
      logger.logError(`Sharing ${browser.pageUrl} failed`, error);
      showSnackbar({ text: t('news.article.shareFailed'), isError: true });
    }
  };

  return (
    <ScreenLayout isFullWidth>
      <ArticleHeader
        source={source}
        hostname={hostname}
        onBack={handleBack}
        onClose={browser.hasLeftArticle ? navigation.goBack : undefined}
        onShare={sharePage}
        onOpenExternally={() => openExternalPage(() => links.openExternalUrl(browser.pageUrl))}
      />
      {browser.hasFailed ? (
        <ScreenScrollView>
          <StatusMessage
            isError
            icon={CloudOff}
            title={t('news.article.errorTitle')}
            message={t('news.article.errorMessage')}
            action={{ label: t('common.action.retry'), onPress: browser.retryPage }}
          />
        </ScreenScrollView>
      ) : (
        <View style={styles.page}>
          <ArticleWebView key={browser.initialUrl} {...browser.webViewProps} />
          {browser.progress < 1 && <PageProgressBar progress={browser.progress} />}
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
