import type { AccessibilityLabel } from '../domain/displayList';
import type { Freshness } from './freshness';
import type { IconName } from './layout/shapeNodes';
import { buildTimeline, type Timeline } from './layout/timeline';
import type { WidgetContext } from './WidgetContext';

export type UpdateStatus = {
  isStale: boolean;
  icon: IconName | null;
  /** Alternatives from the longest to the shortest. */
  texts: string[];
  spokenText: string;
};

export type StatusTimeline = Timeline<UpdateStatus>;

const NO_STATUS: UpdateStatus = { isStale: false, icon: null, texts: [], spokenText: '' };

function getNextMidnight(time: number): number {
  return new Date(time).setHours(24, 0, 0, 0);
}

/** Returns what the time corner shows from now on if no further update arrives. */
export function buildStatusTimeline(
  context: WidgetContext,
  freshness: Freshness | null,
): StatusTimeline {
  if (!freshness) {
    return [{ state: NO_STATUS, visibility: {} }];
  }
  const { now, quietInterval, config } = context;
  const { t, formatter } = context.localization;
  const { showUpdateTime } = config.appearance;
  const { updatedAt, staleFrom } = freshness;
  const clockTime = formatter.formatClockTime(updatedAt);
  const dateTime = formatter.formatDateTime(updatedAt);
  const midnight = getNextMidnight(updatedAt);

  const fresh: UpdateStatus = {
    isStale: false,
    icon: null,
    texts: showUpdateTime ? [clockTime] : [],
    spokenText: t('widget.spoken.updated', { time: clockTime }),
  };
  const stale: UpdateStatus = {
    isStale: true,
    icon: 'stale',
    texts: fresh.texts,
    spokenText: t('widget.spoken.stale', { time: dateTime }),
  };
  const staleWithDate = {
    ...stale,
    texts: showUpdateTime ? [dateTime, formatter.formatMonthDay(updatedAt)] : [],
  };

  function getUnpausedStatus(time: number): UpdateStatus {
    if (time < staleFrom) {
      return fresh;
    }
    return getNextMidnight(time) === midnight ? stale : staleWithDate;
  }

  if (!quietInterval) {
    return buildTimeline(now, [staleFrom, midnight], getUnpausedStatus);
  }
  const { startTime, endTime } = quietInterval;
  const resumeTime = formatter.formatClockTime(endTime);
  const pausedText = t('common.priceStatus.paused', { time: resumeTime });
  const paused: UpdateStatus = {
    isStale: false,
    icon: 'paused',
    texts: [pausedText, t('widget.pausedShort', { time: resumeTime })],
    spokenText: `${fresh.spokenText}. ${pausedText}`,
  };
  const pausedAndStale = { ...paused, isStale: true };
  return buildTimeline(now, [staleFrom, midnight, startTime, endTime], time => {
    if (time < startTime || time >= endTime) {
      return getUnpausedStatus(time);
    }
    return time < staleFrom ? paused : pausedAndStale;
  });
}

export function joinSentences(sentences: string[]): string {
  return sentences.filter(sentence => sentence !== '').join('. ');
}

export function buildAccessibilityLabels(
  sentences: string[],
  statusTimeline: StatusTimeline,
): AccessibilityLabel[] {
  return statusTimeline.map(({ state, visibility }) => ({
    text: joinSentences([...sentences, state.spokenText]),
    ...visibility,
  }));
}
