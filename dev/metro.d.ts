/// <reference types="expo/types/metro-require" />

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
