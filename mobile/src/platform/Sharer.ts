import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The system share sheet. Dismissing the sheet resolves normally. */
export interface Sharer {
  /** `viewRef` must refer to a view with `collapsable={false}`. */
  shareViewAsPng(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
  shareJsonFile(json: string, fileName: string): Promise<void>;
  shareLink(url: string, title: string): Promise<void>;
}
