import type { ReactElement } from 'react';
import DisplayListView from '../../../mobile/src/components/widgets/DisplayListView';
import { SAMPLE_TIME } from '../../../test/fixtures/widgets';
import { getSamplePhotoUri } from './samplePhoto';
import { buildSheetSections } from './sheetSections';

export default function WidgetSheet(): ReactElement {
  return (
    <main>
      {buildSheetSections().map(({ title, backdrop, figures }) => (
        <section key={title} aria-label={title} className={backdrop}>
          <h2>{title}</h2>
          {figures.map(({ caption, displayList }) => (
            <figure key={caption} aria-label={caption}>
              <figcaption>{caption}</figcaption>
              <DisplayListView
                displayList={displayList}
                now={SAMPLE_TIME}
                getPhotoUri={getSamplePhotoUri}
              />
            </figure>
          ))}
        </section>
      ))}
    </main>
  );
}
