export type DeviceLocale = {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: string[];
  uses24HourClock: boolean;
};

export interface Device {
  isTv: boolean;
  getLocale(): DeviceLocale;
}
