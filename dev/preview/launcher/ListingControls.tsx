import { useEffect, useState, type ReactElement } from 'react';
import { callBackendControl } from '../../backend/BackendControls';
import type { PreviewHost } from '../host/PreviewHost';
import CheckboxControl from './CheckboxControl';
import ControlPanel from './ControlPanel';

type SwitchProps = {
  label: string;
  backendUrl: string;
  control: 'setPushEnabled' | 'setFeedEnabled' | 'setCoverageEnabled';
};

function BackendSwitch({ label, backendUrl, control }: SwitchProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(true);
  // Also runs on mount, because the backend outlives a reload of the page.
  useEffect(() => {
    void callBackendControl(backendUrl, control, isEnabled);
  }, [backendUrl, control, isEnabled]);
  return <CheckboxControl label={label} isChecked={isEnabled} onChange={setIsEnabled} />;
}

type Props = { host: PreviewHost };

/** Selects the paths by which a listing reaches the app. With all three off, only its diff remains. */
export default function ListingControls({ host: { backendUrl } }: Props): ReactElement {
  return (
    <ControlPanel title="Listing backend">
      <div className="row">
        <BackendSwitch label="Push" backendUrl={backendUrl} control="setPushEnabled" />
        <BackendSwitch label="Feed" backendUrl={backendUrl} control="setFeedEnabled" />
        <BackendSwitch label="Coverage" backendUrl={backendUrl} control="setCoverageEnabled" />
      </div>
    </ControlPanel>
  );
}
