import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import bodyModelAsset from '@assets/body/body.glb';

/** In a release build, `downloadAsync` only resolves or copies the bundled file. */
export async function readBundledBodyModel(): Promise<ArrayBuffer> {
  const { localUri } = await Asset.fromModule(bodyModelAsset).downloadAsync();
  if (localUri === null) {
    throw new Error('body.glb has no localUri after downloadAsync');
  }
  return new File(localUri).arrayBuffer();
}
