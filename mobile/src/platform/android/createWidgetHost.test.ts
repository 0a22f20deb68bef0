import { MemoryStorage } from '../../../../dev/device/MemoryStorage';
import type { DisplayList } from '../../domain/displayList';
import { createWidgetHost } from './createWidgetHost';
import type { LauncherWidget } from './specs/NativeWidgets';

const EMPTY_LIST: DisplayList = {
  width: 170,
  height: 170,
  commands: [],
  accessibilityLabels: [],
  tapActions: {},
};
const RECORD = { portrait: EMPTY_LIST, landscape: EMPTY_LIST };
const UNSIZED_WIDGET: LauncherWidget = {
  widgetId: 7,
  providerStyle: 'compact',
  minWidth: 0,
  maxWidth: 0,
  minHeight: 0,
  maxHeight: 0,
};

function createHost(widget = UNSIZED_WIDGET) {
  const storage = new MemoryStorage();
  const drawnRecords: unknown[] = [];
  const host = createWidgetHost(storage, {
    listWidgets: async () => [widget],
    async drawStoredRecords(widgetIds) {
      const values = widgetIds.map(widgetId => storage.values[`native:widget:${widgetId}`]);
      drawnRecords.push(...values.map(value => value && JSON.parse(value)));
    },
    requestPin: async () => true,
    finishConfiguration: () => {},
  });
  return { host, storage, drawnRecords };
}

test('derives the size of each orientation from the launcher options', async () => {
  const { host } = createHost({
    ...UNSIZED_WIDGET,
    minWidth: 340,
    maxWidth: 600,
    minHeight: 50,
    maxHeight: 100,
  });

  expect(await host.listPlacedWidgets()).toEqual([
    {
      widgetId: 7,
      providerStyle: 'compact',
      portraitSize: { width: 340, height: 100 },
      landscapeSize: { width: 600, height: 50 },
    },
  ]);
});

test("uses the style's default size when the launcher reports none", async () => {
  const { host } = createHost();

  expect(await host.listPlacedWidgets()).toMatchObject([
    { portraitSize: { width: 356, height: 56 }, landscapeSize: { width: 356, height: 56 } },
  ]);
});

test('stores a record before Kotlin draws it', async () => {
  const { host, drawnRecords } = createHost();

  await host.publishRecords([{ widgetId: 7, record: RECORD }]);

  expect(drawnRecords).toEqual([RECORD]);
});

test('removes only the records of the given widgets', async () => {
  const { host, storage } = createHost();
  await host.publishRecords([7, 8].map(widgetId => ({ widgetId, record: RECORD })));

  await host.removeRecords([7]);

  expect(Object.keys(storage.values)).toEqual(['native:widget:8']);
});
