import { toPng } from 'html-to-image';
import type { Sharer } from '../../../mobile/src/platform/Sharer';
import type { PreviewHost } from '../host/PreviewHost';

/** /launcher lists what was shared; the standalone page downloads it. */
export function createBrowserSharer(host: PreviewHost): Sharer {
  function shareFile(name: string, url: string): void {
    host.sharedItems.push({ name, url });
    if (window.parent === window) {
      Object.assign(document.createElement('a'), { href: url, download: name }).click();
    }
  }

  return {
    async shareViewAsPng({ current: element }, fileName) {
      if (!(element instanceof HTMLElement)) {
        throw new Error('viewRef does not refer to a mounted view');
      }
      shareFile(fileName, await toPng(element, { pixelRatio: 2, skipFonts: true }));
    },
    async shareJsonFile(json, fileName) {
      shareFile(fileName, `data:application/json,${encodeURIComponent(json)}`);
    },
    async shareLink(url, title) {
      host.sharedItems.push({ name: title, url });
    },
  };
}
