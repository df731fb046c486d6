import type { ReactNode } from 'react';
import type { Controls } from '../controls';
import { demoPassword, type Person } from '../demo/company';
import { CameraControl } from './camera-control';
import { Choice } from './choice';
import { useAction } from './requests';

interface PanelProps {
  technician: Person;
  controls: Controls;
  onChange: (controls: Controls) => void;
}

/** The world around the technician: their network, position and camera, and the back office. */
export function Panel({ technician, controls, onChange }: PanelProps): ReactNode {
  const emergency = useAction('emergency');
  const afresh = useAction('afresh');
  const failure = emergency.error ?? afresh.error;
  const change = (part: Partial<Controls>): void => onChange({ ...controls, ...part });

  function startAfresh(): void {
    if (confirm('Delete everything done in this demo, and lay it out again?')) afresh.mutate({});
  }

  return (
    <section className="panel" aria-label="Surroundings">
      <div className="bar">
        <h2>Around the technician</h2>
      </div>
      <div className="plate">
        <label className="switch">
          Airplane mode
          <input
            type="checkbox"
            role="switch"
            checked={controls.airplaneMode}
            onChange={({ target }) => change({ airplaneMode: target.checked })}
          />
        </label>
        <div className="field">
          <Choice
            legend="Position"
            labels={{ on_site: 'On site', away: '500 m away', no_fix: 'No fix', denied: 'Denied' }}
            value={controls.position}
            onChange={(position) => change({ position })}
          />
          <p>The site is that of the open task.</p>
        </div>
        <CameraControl camera={controls.camera} onChange={(camera) => change({ camera })} />
      </div>
      <div className="bar">
        <h2>Back office</h2>
      </div>
      <div className="plate">
        <div className="field">
          <button
            className="danger"
            disabled={emergency.isPending}
            onClick={() => emergency.mutate({ employeeId: technician.id })}
          >
            Push an emergency
          </button>
          <p>
            The ERP assigns it to <bdi>{technician.name}</bdi>.
          </p>
        </div>
        <div className="field">
          <button disabled={afresh.isPending} onClick={startAfresh}>
            {afresh.isPending ? 'Laying out the demo…' : 'Start afresh'}
          </button>
          {failure && <p role="alert">{failure.message}</p>}
        </div>
        <div className="field">
          <p>
            To sign in by hand: <code>{technician.employeeCode}</code> and <code>{demoPassword}</code>
          </p>
        </div>
      </div>
    </section>
  );
}
