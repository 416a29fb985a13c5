import './panel.css';

import { registerRootComponent } from 'expo';

import { MediaPanel } from '../media/MediaPanel';
import { PositioningPanel } from '../positioning/PositioningPanel';
import { ServicesPanel } from '../services/ServicesPanel';
import { PhonePanel } from './PhonePanel';

function Workbench() {
  return (
    <div className="workbench">
      <iframe title="Backsight" src="/" allow="clipboard-write" />
      <aside aria-label="Dev panel">
        <PhonePanel />
        <PositioningPanel />
        <MediaPanel />
        <ServicesPanel />
      </aside>
    </div>
  );
}

/** The app at phone size, beside the controls of the simulated phone. */
export const mountPanel = (): void => registerRootComponent(Workbench);
