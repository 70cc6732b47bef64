import { useEffect, type ComponentType } from 'react';

interface FakeComponent<Props> {
  Component: ComponentType<Props>;
  /** Throws while the component is not mounted. */
  getMountedProps: () => Props;
}

/** Replaces a native view: it draws nothing and exposes its props, so that a test can call the callbacks. */
export function createFakeComponent<Props>(componentName: string): FakeComponent<Props> {
  let mountedProps: Props | undefined;

  function registerProps(props: Props): () => void {
    mountedProps = props;
    return () => {
      mountedProps = undefined;
    };
  }

  function Component(props: Props): null {
    useEffect(() => registerProps(props), [props]);
    return null;
  }

  function getMountedProps(): Props {
    if (!mountedProps) throw new Error(`${componentName} is not mounted.`);
    return mountedProps;
  }

  return { Component, getMountedProps };
}
