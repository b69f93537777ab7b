import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PagerProps } from './Pager';

/** react-native-pager-view has no web build. */
export function Pager({ label, onPage, ref, children }: PagerProps) {
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  useImperativeHandle(ref, () => ({
    setPage: (page) => scroller.current?.scrollTo({ x: page * size.width }),
  }));

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      role="group"
      aria-label={label}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent }) => onPage(Math.round(nativeEvent.contentOffset.x / size.width))}
      style={StyleSheet.absoluteFill}
    >
      {children.map((page) => (
        <View key={page.key} style={size}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
