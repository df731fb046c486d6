import { workPhases } from '@emt/domain';
import type { ReactNode } from 'react';
import { pictureOf, type Controls } from '../controls';
import { sites } from '../demo/company';
import { scenes, type Scene } from '../pictures/scenes';

type Camera = Controls['camera'];

const sceneNames: Record<Scene, string> = {
  machine: 'Machine',
  door: 'Landing door',
  controller: 'Controller',
  pit: 'Pit',
};

const option = (label: string, camera: Camera): ReactNode => (
  <option key={label} value={JSON.stringify(camera)}>
    {label}
  </option>
);

export function CameraControl({
  camera,
  onChange,
}: {
  camera: Camera;
  onChange: (camera: Camera) => void;
}): ReactNode {
  return (
    <div className="field">
      <label htmlFor="camera">In front of the camera</label>
      <select
        id="camera"
        value={JSON.stringify(camera)}
        onChange={({ target }) => onChange(JSON.parse(target.value) as Camera)}
      >
        {option('What the task needs', 'automatic')}
        {option('An unknown code', { code: 'NOT-AN-ELEVATOR' })}
        {option('Permission denied', 'denied')}
        <optgroup label="Equipment">
          {scenes.flatMap((scene) =>
            workPhases.map((phase) => option(`${sceneNames[scene]}, ${phase}`, { scene, phase })),
          )}
        </optgroup>
        {Object.values(sites).map(({ id, name, elevators }) => (
          <optgroup key={id} label={name}>
            {elevators.map(({ label, qrCode }) => option(`Label: ${label}`, { code: qrCode }))}
          </optgroup>
        ))}
      </select>
      {typeof camera === 'object' ? (
        <img src={pictureOf(camera)} alt="What the camera sees" />
      ) : (
        <p>For a wrong unit, pick another lift's label.</p>
      )}
    </div>
  );
}
