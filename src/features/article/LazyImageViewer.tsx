export { ImageViewer as LazyImageViewer } from "./ImageViewer";
