/** Browsers end the authority at a backslash too, and the host follows its last `@`. */
const WEB_URL = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#:\s]+)/i;

/** Returns the host of `url` without `www.`, or null unless `url` is an http(s) URL. */
export function getWebHostname(url: string): string | null {
  return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? null;
}
