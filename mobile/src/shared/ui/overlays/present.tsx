import { Fragment, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Presented {
  key: number;
  node: ReactNode;
}

const usePresented = create<Presented[]>(() => []);
let lastKey = 0;

/** Shows something above every screen until it calls `finish`, so it outlives a change of screen. */
export function present<Result>(render: (finish: (result: Result) => void) => ReactNode): Promise<Result> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = ++lastKey;
    const node = render((result) => {
      usePresented.setState((shown) => shown.filter((other) => other.key !== key), true);
      resolve(result);
    });
    usePresented.setState((shown) => [...shown, { key, node }], true);
  });
}

export function PresentedNodes() {
  return usePresented().map(({ key, node }) => <Fragment key={key}>{node}</Fragment>);
}
