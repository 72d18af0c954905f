/** Metro resolves these files to asset references, which `Asset.fromModule` accepts. */
declare module "*.onnx" {
  const assetId: number;
  export default assetId;
}

declare module "*.bin" {
  const assetId: number;
  export default assetId;
}
