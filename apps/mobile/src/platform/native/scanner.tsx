import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Permission, ScannerProps } from '../platform';
import { permissionOf } from './permission';

export const requestCamera = async (): Promise<Permission> =>
  permissionOf(await Camera.requestCameraPermissionsAsync());

export function Scanner({ torch, onCode, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is a form meant for display, which may leave out part of what the label holds.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={() => onError()}
    />
  );
}
