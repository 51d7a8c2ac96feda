import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitModule from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

export function loadCanvasKit(): Promise<void> {
  const { uri } = Asset.fromModule(canvasKitModule);
  return LoadSkiaWeb({ locateFile: () => uri });
}
