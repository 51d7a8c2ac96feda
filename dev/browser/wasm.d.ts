/** Metro bundles a `.wasm` file as an asset. */
declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}
