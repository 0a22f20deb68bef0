import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharer } from '../Sharer';
import NativeFiles from './specs/NativeFiles';

export const sharer: Sharer = {
  async shareViewAsPng(viewRef, fileName) {
    // captureRef may put its own file in the external cache, which the share sheet cannot read.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const url = await NativeFiles.writeSharedBytes(fileName, base64);
    await Share.open({ url, type: 'image/png', failOnCancel: false });
  },
  async shareJsonFile(json, fileName) {
    const url = await NativeFiles.writeSharedText(fileName, json);
    await Share.open({ url, type: 'application/json', failOnCancel: false });
  },
  async shareLink(url, title) {
    // As `message`, a link from a feed is always sent as text and never opened as a local file.
    await Share.open({ message: url, subject: title, failOnCancel: false });
  },
};
