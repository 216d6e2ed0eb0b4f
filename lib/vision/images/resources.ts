interface SkiaResource {
  dispose(): void;
}

/** Registers `resource` for disposal and returns it. */
export type TrackResource = <Resource extends SkiaResource>(resource: Resource) => Resource;

/** Calls `run`, then disposes every Skia object that it passed to `track`, also when it throws. */
export function withResources<Result>(run: (track: TrackResource) => Result): Result {
  const resources: SkiaResource[] = [];
  try {
    return run((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}
