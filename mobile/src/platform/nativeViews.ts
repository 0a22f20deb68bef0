import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type ArticleWebViewHandle = { goBack(): void };

/** The view loads only http(s) URLs, and has neither file access nor a JS bridge. */
export type ArticleWebViewProps = {
  ref?: Ref<ArticleWebViewHandle>;
  url: string;
  /** `progress` is 0 to 1. */
  onProgress(progress: number): void;
  onNavigate(page: { url: string; canGoBack: boolean }): void;
  onError(): void;
};

export type LinearGradientProps = {
  colors: string[];
  /** Fractions of the view's width and height. */
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};
