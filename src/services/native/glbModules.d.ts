/** Metro turns an imported model into an asset id for expo-asset. */
declare module '*.glb' {
  const assetId: number;
  export default assetId;
}
