import { type ComponentProps, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { Scanner } from '../device';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];
// The device list loads asynchronously, so a missing camera is reported only after this delay.
const DEVICE_TIMEOUT_MS = 5_000;

function ScannerView({ onScan, onUnavailable }: ComponentProps<Scanner['View']>) {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onScan(barcode.rawValue),
    onError: onUnavailable,
  });
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(onUnavailable, DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onUnavailable]);
  if (!device) return null;
  return (
    <Camera
      isActive
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      enableNativeZoomGesture
      onError={onUnavailable}
    />
  );
}

export const scanner: Scanner = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
  View: ScannerView,
};
