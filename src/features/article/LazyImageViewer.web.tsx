import { type ComponentProps, lazy, Suspense } from "react";

const ImageViewer = lazy(async () => ({ default: (await import("./ImageViewer")).ImageViewer }));

/** Keeps Reanimated and Gesture Handler, which nothing else on the web uses, out of the launch. */
export function LazyImageViewer(props: ComponentProps<typeof ImageViewer>) {
  return (
    <Suspense>
      <ImageViewer {...props} />
    </Suspense>
  );
}
