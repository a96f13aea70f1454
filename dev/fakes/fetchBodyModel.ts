import { Asset } from 'expo-asset';
import bodyModelAsset from '@assets/body/body.glb';

/** Reads the model from the development server, or from the exported preview. */
export async function fetchBodyModel(): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(bodyModelAsset).uri);
  return response.arrayBuffer();
}
