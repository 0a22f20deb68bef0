import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radii, space } from '../../../theme';
import type { BackdropTone } from '../../../theme/widgetEditorColors';
import ScreenHeader from '../../common/ScreenHeader';
import ScreenLayout from '../../common/ScreenLayout';
import ScreenScrollView from '../../common/ScreenScrollView';
import WallpaperBackdrop from '../preview/WallpaperBackdrop';
import BackdropToggle from './BackdropToggle';

const MAX_PREVIEW_HEIGHT = 232;
/** In a shorter column, as with the keyboard open on a small phone, the fields need all the room. */
const MIN_HEIGHT_FOR_PREVIEW = 330;

type Props = {
  title: string;
  onClose: () => void;
  preview: ReactNode;
  tabBar: ReactNode;
  submitButton: ReactNode;
  /** A new value scrolls `children` back to the top. */
  scrollKey: string;
  children: ReactNode;
};

/** Pins the preview above the scrolling fields in portrait, and beside them in landscape. */
export default function ConfiguratorLayout({
  title,
  onClose,
  preview,
  tabBar,
  submitButton,
  scrollKey,
  children,
}: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const [isShort, setIsShort] = useState(false);
  const [tone, setTone] = useState<BackdropTone>('dark');
  const isLandscape = width > height;
  const portraitPreviewStyle = isShort ? styles.hidden : styles.portraitPreview;
  const header = (
    <ScreenHeader title={title} onClose={onClose}>
      <BackdropToggle tone={tone} onChange={setTone} />
    </ScreenHeader>
  );
  return (
    <ScreenLayout isFullWidth={isLandscape} footer={!isLandscape && submitButton}>
      <View
        style={[styles.flexible, isLandscape && styles.columns]}
        onLayout={({ nativeEvent }) =>
          setIsShort(nativeEvent.layout.height < MIN_HEIGHT_FOR_PREVIEW)
        }
      >
        {!isLandscape && header}
        <View style={isLandscape ? styles.landscapePreview : portraitPreviewStyle}>
          {isLandscape && header}
          <WallpaperBackdrop tone={tone} style={styles.backdrop}>
            {preview}
          </WallpaperBackdrop>
          {isLandscape && <View style={styles.landscapeFooter}>{submitButton}</View>}
        </View>
        <View style={styles.flexible}>
          <View style={[styles.tabBar, isLandscape && styles.landscapeTabBar]}>{tabBar}</View>
          <ScreenScrollView key={scrollKey} contentContainerStyle={styles.fields}>
            {children}
          </ScreenScrollView>
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  columns: { flexDirection: 'row' },
  hidden: { display: 'none' },
  portraitPreview: { height: '30%', maxHeight: MAX_PREVIEW_HEIGHT },
  landscapePreview: { marginRight: -space.gutter, width: '46%' },
  backdrop: {
    borderRadius: radii.sheet,
    flex: 1,
    marginHorizontal: space.gutter,
    padding: space.x3,
  },
  landscapeFooter: { paddingHorizontal: space.gutter, paddingVertical: space.x3 },
  tabBar: {
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
    marginHorizontal: space.gutter,
    marginTop: space.x1,
  },
  landscapeTabBar: { marginTop: space.x4 },
  fields: { paddingTop: space.x3 },
});
