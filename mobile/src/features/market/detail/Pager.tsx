import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerHandle {
  setPage(page: number): void;
}

export interface PagerProps {
  label: string;
  onPage: (page: number) => void;
  ref: Ref<PagerHandle>;
  children: ReactElement[];
}

export function Pager({ label, onPage, ref, children }: PagerProps) {
  return (
    <PagerView
      ref={ref as Ref<PagerView>}
      aria-label={label}
      onPageSelected={({ nativeEvent }) => onPage(nativeEvent.position)}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </PagerView>
  );
}
