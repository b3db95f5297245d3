import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

type Later = typeof import('./laterScreens');

let loaded: Later | null = null;

/** Like `React.lazy`, without Suspense, which would hold each screen back for up to 300 ms. */
export function deferred(name: keyof Later): ComponentType {
  return function Deferred(props): ReactElement | null {
    const [later, setLater] = useState(loaded);
    useEffect(() => {
      if (later) return;
      import('./laterScreens').then(
        (module) => setLater((loaded = module)),
        // Thrown while rendering, the failure reaches the recovery screen.
        (error: unknown) =>
          setLater(() => {
            throw error;
          }),
      );
    }, [later]);
    const Part = later?.[name] as ComponentType | undefined;
    return Part ? <Part {...props} /> : null;
  };
}
