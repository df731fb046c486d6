import type { Camera, Permission } from '../platform';
import { closeCamera, type OpenCamera } from './live-picture';
import { Scanner } from './scanner';
import { Viewfinder } from './viewfinder';

export const openRearCamera: OpenCamera = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1920, height: 1080 } });

const permissionState = async (): Promise<PermissionState> =>
  (await navigator.permissions.query({ name: 'camera' })).state;

async function requestPermission(openCamera: OpenCamera): Promise<Permission> {
  if ((await permissionState()) === 'granted') return 'granted';
  try {
    closeCamera(await openCamera());
  } catch (error) {
    // A missing or busy camera is no refusal: the view that opens it next reports that.
    if (error instanceof Error && error.name === 'NotAllowedError') {
      return (await permissionState()) === 'denied' ? 'blocked' : 'denied';
    }
  }
  return 'granted';
}

export function createCamera(openCamera: OpenCamera): Camera {
  return {
    requestPermission: () => requestPermission(openCamera),
    Scanner: (props) => <Scanner {...props} openCamera={openCamera} />,
    capture: { Viewfinder: (props) => <Viewfinder {...props} openCamera={openCamera} /> },
  };
}
