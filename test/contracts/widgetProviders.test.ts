import { WIDGET_STYLES } from '../../mobile/src/domain/widgetConfig';
import { WIDGET_SIZES } from '../../mobile/src/domain/widgetSizes';
import {
  convertToSnakeCase,
  findCaptures,
  readAndroidFile,
  readKotlinFile,
} from './androidSources';
import { findDescendants, findNamedElement, readAndroidXml } from './androidXml';

const REMOTE_VIEW_CLASSES = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView'];

const manifest = readAndroidXml('AndroidManifest.xml');
const providerSource = readKotlinFile('widget/WidgetProviders.kt');

describe.each(WIDGET_STYLES)('the %s provider', style => {
  const resourceName = convertToSnakeCase(style);
  const [providerInfo] = findDescendants(
    readAndroidXml(`res/xml/widget_${resourceName}.xml`),
    'appwidget-provider',
  );

  test('is declared with the metadata of its style', () => {
    const [className] = findCaptures(providerSource, new RegExp(`"${style}" to (\\w+)::`, 'g'));
    const receiver = findNamedElement(manifest, 'receiver', `.widget.${className}`);
    const metadata = findNamedElement(receiver, 'meta-data', 'android.appwidget.provider');

    expect(metadata.attributes.resource).toBe(`@xml/widget_${resourceName}`);
  });

  test('has the sizes that its layout supports', () => {
    const { columnCount, rowCount, minSize } = WIDGET_SIZES[style];

    expect(providerInfo?.attributes).toMatchObject({
      targetCellWidth: String(columnCount),
      targetCellHeight: String(rowCount),
      minResizeWidth: `${minSize.width}dp`,
      minResizeHeight: `${minSize.height}dp`,
    });
  });

  test('shows the preview of its style', () => {
    expect(providerInfo?.attributes.previewImage).toBe(`@drawable/widget_preview_${resourceName}`);
  });

  test('opens the configurator on placement and on reconfiguration', () => {
    expect(providerInfo?.attributes).toMatchObject({
      configure: 'com.goldwick.widget.WidgetConfigurationActivity',
      widgetFeatures: 'reconfigurable',
    });
  });
});

test.each(['widget', 'widget_message'])('RemoteViews can inflate every view of layout/%s', name => {
  const viewClasses = findCaptures(readAndroidFile(`res/layout/${name}.xml`), /<(\w[\w.]*)/g);

  expect(viewClasses.filter(viewClass => !REMOTE_VIEW_CLASSES.includes(viewClass))).toEqual([]);
});
